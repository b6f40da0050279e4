import { useMutation } from '@tanstack/react-query';
import { useI18n } from '@/lib/i18n/use-i18n';
import { useServices } from '@/lib/services/services';
import { endSession, startSession } from '@/lib/stores/session';
import { readResponse, useApi } from './client';

export function useSendEmailCode() {
  const api = useApi();
  const { language } = useI18n();
  return useMutation({
    mutationFn: (email: string) =>
      readResponse(api.POST('/auth/email/start', { body: { email, language } })),
  });
}

export function useVerifyEmailCode() {
  const api = useApi();
  const { tokenStore } = useServices();
  const { language } = useI18n();
  return useMutation({
    mutationFn: async ({ email, code }: { email: string; code: string }) => {
      const { token } = await readResponse(
        api.POST('/auth/email/verify', { body: { email, code, language, ageConfirmed: true } }),
      );
      await startSession(tokenStore, token);
    },
  });
}

/** Signs out on the phone even when the server cannot be told. */
export function useSignOut() {
  const api = useApi();
  const { tokenStore } = useServices();
  return useMutation({
    mutationFn: () => readResponse(api.POST('/auth/sign-out')),
    onSettled: () => endSession(tokenStore, 'signedOut'),
  });
}
