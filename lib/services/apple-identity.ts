import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { IdentityProvider } from './identity';

export const appleIdentityProvider: IdentityProvider = {
  name: 'apple',
  async requestCredential() {
    // Apple signs the digest; the server checks it against the raw value.
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      if (!identityToken || !authorizationCode)
        throw new Error('Apple returned no identityToken or no authorizationCode');
      return { provider: 'apple', idToken: identityToken, nonce, authorizationCode };
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED')
        return null;
      throw error;
    }
  },
};
