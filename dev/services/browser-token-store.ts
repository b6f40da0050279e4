import type { TokenStore } from '@/lib/services/token-store';

export const BROWSER_TOKEN_KEY = 'dev.sessionToken';

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(BROWSER_TOKEN_KEY),
  write: async (token) => localStorage.setItem(BROWSER_TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(BROWSER_TOKEN_KEY),
};
