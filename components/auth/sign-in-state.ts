import { create } from 'zustand';
import { useNow } from '@/lib/hooks/use-now';
import type { IdentityCredential } from '@/lib/services/identity';
import { createAccountStore } from '@/lib/stores/account-store';
import { useSession } from '@/lib/stores/session';

export const RESEND_DELAY_SECONDS = 60;

interface SignInState {
  hasAcceptedTerms: boolean;
  email: string;
  /** An Apple or Google sign-in that waits for the emailed code. */
  pendingCredential: IdentityCredential | null;
}

const INITIAL_STATE: SignInState = { hasAcceptedTerms: false, email: '', pendingCredential: null };

/** What the sign-in screens share. The address stays out of route parameters. */
export const useSignInState = create(() => INITIAL_STATE);

// The next person to sign in on this phone must accept the terms again.
useSession.subscribe(({ token }, previousSession) => {
  if (token === null && previousSession.token !== null) useSignInState.setState(INITIAL_STATE);
});

/** The epoch milliseconds at which each address may request another code. */
const useResendDeadlines = createAccountStore<Record<string, number>>('resendDeadlines', 1, {});

export function startResendCountdown(email: string, delaySeconds: number) {
  useResendDeadlines.setState({ [email]: Date.now() + delaySeconds * 1000 });
}

export function isResendCountdownRunning(email: string): boolean {
  return (useResendDeadlines.getState()[email] ?? 0) > Date.now();
}

export function useResendSecondsLeft(email: string): number {
  const deadline = useResendDeadlines((deadlines) => deadlines[email]) ?? 0;
  const secondsLeft = Math.ceil((deadline - useNow(500).getTime()) / 1000);
  return Math.min(RESEND_DELAY_SECONDS, Math.max(0, secondsLeft));
}
