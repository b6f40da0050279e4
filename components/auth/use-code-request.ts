import { useSendEmailCode, type CodePurpose } from '@/lib/api/auth';
import { isResendCountdownRunning, startResendCountdown } from './sign-in-state';

/** Mails a code and starts its countdown. A code from the last minute is reused, not sent again. */
export function useCodeRequest(purpose: CodePurpose) {
  const sendCode = useSendEmailCode(purpose);

  function requestCode(email: string, onSent: () => void) {
    if (isResendCountdownRunning(email)) return onSent();
    sendCode.mutate(email, {
      onSuccess: () => {
        startResendCountdown(email);
        onSent();
      },
    });
  }

  return { requestCode, isSending: sendCode.isPending, error: sendCode.error };
}
