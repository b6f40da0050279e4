import { useSendEmailCode, type CodePurpose } from '@/lib/api/auth';
import { hasErrorCode } from '@/lib/api/errors';
import {
  isResendCountdownRunning,
  RESEND_DELAY_SECONDS,
  startResendCountdown,
} from './sign-in-state';

/**
 * Returns the rest of the resend delay when the server refused because it has just mailed a code,
 * such as for a request whose reply was lost. Returns null for any other error.
 */
function getRemainingDelaySeconds(error: unknown): number | null {
  const seconds = hasErrorCode(error, 'rateLimited') ? error.details?.retryAfterSeconds : undefined;
  return seconds !== undefined && seconds <= RESEND_DELAY_SECONDS ? seconds : null;
}

/** Mails a code and starts its countdown. A code from the last minute is reused, not sent again. */
export function useCodeRequest(purpose: CodePurpose) {
  const sendCode = useSendEmailCode(purpose);

  function requestCode(email: string, onSent: () => void) {
    if (sendCode.isPending) return;
    if (isResendCountdownRunning(email)) return onSent();
    sendCode.mutate(email, {
      onSettled: (_reply, error) => {
        const delaySeconds = error ? getRemainingDelaySeconds(error) : RESEND_DELAY_SECONDS;
        if (delaySeconds === null) return;
        startResendCountdown(email, delaySeconds);
        onSent();
      },
    });
  }

  const error = getRemainingDelaySeconds(sendCode.error) === null ? sendCode.error : null;
  return { requestCode, isSending: sendCode.isPending, error };
}
