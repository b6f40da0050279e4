import { useMutation } from '@tanstack/react-query';
import { useI18n } from '@/lib/i18n/use-i18n';
import type { IdentityCredential } from '@/lib/services/identity';
import { useServices } from '@/lib/services/services';
import { endSession, startSession, useSession } from '@/lib/stores/session';
import { readResponse, useApi, type ApiClient } from './client';

export type CodePurpose = 'signIn' | 'reset';

export type SignInRequest =
  | { method: 'code'; email: string; code: string }
  | { method: 'password'; email: string; password: string }
  | { method: 'reset'; email: string; code: string; password: string }
  /** `code` confirms an address that the provider cannot vouch for. */
  | { method: 'identity'; credential: IdentityCredential; code?: string };

export function useSendEmailCode(purpose: CodePurpose) {
  const api = useApi();
  const { language } = useI18n();
  const path = purpose === 'reset' ? '/auth/reset' : '/auth/email/start';
  return useMutation({
    mutationFn: (email: string) => readResponse(api.POST(path, { body: { email, language } })),
  });
}

function sendSignInRequest(api: ApiClient, request: SignInRequest, language: 'en' | 'hi') {
  // Every way to sign in is behind the age gate.
  const signUp = { language, ageConfirmed: true } as const;
  switch (request.method) {
    case 'code':
      return api.POST('/auth/email/verify', {
        body: { ...signUp, email: request.email, code: request.code },
      });
    case 'password':
      return api.POST('/auth/password', {
        body: { email: request.email, password: request.password },
      });
    case 'reset':
      return api.POST('/auth/reset/confirm', {
        body: { ...signUp, email: request.email, code: request.code, password: request.password },
      });
    case 'identity': {
      const { credential, code } = request;
      return credential.provider === 'apple'
        ? api.POST('/auth/apple', { body: { ...signUp, ...credential, code } })
        : api.POST('/auth/google', { body: { ...signUp, idToken: credential.idToken, code } });
    }
  }
}

export function useSignIn() {
  const api = useApi();
  const { tokenStore } = useServices();
  const { language } = useI18n();
  return useMutation({
    mutationFn: async (request: SignInRequest) => {
      const { token } = await readResponse(sendSignInRequest(api, request, language));
      await startSession(tokenStore, token);
    },
  });
}

/** Signs out on the phone at once, and revokes the token in the background if the server is reached. */
export function useSignOut() {
  const api = useApi();
  const { tokenStore } = useServices();
  return useMutation({
    mutationFn: () => {
      const headers = { Authorization: `Bearer ${useSession.getState().token}` };
      api.POST('/auth/sign-out', { headers }).catch(() => undefined);
      return endSession(tokenStore, 'signedOut');
    },
  });
}
