import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useSignIn } from '@/lib/api/auth';
import { ApiError, hasErrorCode } from '@/lib/api/errors';
import type { IdentityProvider } from '@/lib/services/identity';
import { useSignInState } from './sign-in-state';
import { useCodeRequest } from './use-code-request';

/** Signs in with Apple or Google, and goes on to the code screen when the server asks for one. */
export function useIdentitySignIn() {
  const signIn = useSignIn();
  const codeRequest = useCodeRequest('signIn');

  async function signInWithProvider(provider: IdentityProvider) {
    const credential = await provider.requestCredential().catch(() => {
      throw new ApiError('providerUnavailable');
    });
    if (!credential) return;
    try {
      await signIn.mutateAsync({ method: 'identity', credential });
    } catch (error) {
      const email = hasErrorCode(error, 'emailCodeRequired') && error.details?.email;
      if (!email) throw error;
      useSignInState.setState({ email, pendingCredential: credential });
      codeRequest.requestCode(email, () => router.navigate('/sign-in/code'));
    }
  }

  const mutation = useMutation({ mutationFn: signInWithProvider });
  return {
    startSignIn: mutation.mutate,
    busyProvider: mutation.isPending || codeRequest.isSending ? mutation.variables : undefined,
    error: mutation.error ?? codeRequest.error,
  };
}
