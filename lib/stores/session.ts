import { create } from 'zustand';
import { queryClient } from '@/lib/api/query-client';
import type { TokenStore } from '@/lib/services/token-store';
import { clearAccountStores } from './account-store';

export type SessionEndReason = 'signedOut' | 'expired' | 'deleted' | 'deletedWithAppleLink';

interface SessionState {
  token: string | null;
  endReason: SessionEndReason | null;
}

export const useSession = create<SessionState>(() => ({ token: null, endReason: null }));

async function clearAccountData() {
  queryClient.clear();
  await clearAccountStores();
}

export async function restoreSession(tokenStore: TokenStore) {
  useSession.setState({ token: await tokenStore.read(), endReason: null });
}

export async function startSession(tokenStore: TokenStore, token: string) {
  // A process that was killed during sign-out can leave the previous account's data.
  await clearAccountData();
  await tokenStore.write(token);
  useSession.setState({ token, endReason: null });
}

/** Forgets the token and everything that the phone holds about the account. */
export async function endSession(tokenStore: TokenStore, endReason: SessionEndReason) {
  useSession.setState({ token: null, endReason });
  await Promise.all([tokenStore.clear(), clearAccountData()]);
}
