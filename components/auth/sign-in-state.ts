import { create } from 'zustand';
import { useNow } from '@/lib/hooks/use-now';
import { createAccountStore } from '@/lib/stores/account-store';
import { useSession } from '@/lib/stores/session';

export const RESEND_DELAY_SECONDS = 60;

const INITIAL_STATE = { hasAcceptedTerms: false, email: '' };

/** What the sign-in screens share. The address stays out of route parameters. */
export const useSignInState = create(() => INITIAL_STATE);

// The next person to sign in on this phone must accept the terms again.
useSession.subscribe(({ token }, previousSession) => {
  if (token === null && previousSession.token !== null) useSignInState.setState(INITIAL_STATE);
});

/** The epoch milliseconds at which each mail may be requested again. */
const useResendDeadlines = createAccountStore<Record<string, number>>('resendDeadlines', 1, {});

/** `key` identifies the mail: the address for a sign-in code. */
export function startResendCountdown(key: string, seconds = RESEND_DELAY_SECONDS) {
  useResendDeadlines.setState({ [key]: Date.now() + seconds * 1000 });
}

export function isResendCountdownRunning(key: string): boolean {
  return (useResendDeadlines.getState()[key] ?? 0) > Date.now();
}

export function useResendSecondsLeft(key: string): number {
  const deadline = useResendDeadlines((deadlines) => deadlines[key]) ?? 0;
  const secondsLeft = Math.ceil((deadline - useNow(500).getTime()) / 1000);
  return Math.min(RESEND_DELAY_SECONDS, Math.max(0, secondsLeft));
}
