import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { IdentityProvider, IdentityProviderName } from '@/lib/services/identity';
import { callDevApi } from './dev-api';
import { requestChoice } from './request-choice';

// Google vouches only for Gmail addresses, so its second login must also confirm an emailed code.
const TEST_LOGINS = {
  apple: ['tester@privaterelay.appleid.com'],
  google: ['tararekha.tester@gmail.com', 'tester@example.com'],
} as const;

/** Gets an ID token that the dev server signs, and then verifies as it would the provider's. */
export function createFakeIdentityProvider(name: IdentityProviderName): IdentityProvider {
  return {
    name,
    async requestCredential() {
      const email = await requestChoice(`Test ${name} login`, TEST_LOGINS[name]);
      if (email === null) return null;
      const nonce = randomUUID();
      const tokens = await callDevApi<{ idToken: string; authorizationCode: string }>(
        '/dev/id-tokens',
        {
          provider: name,
          email,
          nonce:
            name === 'apple'
              ? await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce)
              : undefined,
        },
      );
      return name === 'apple'
        ? { provider: name, nonce, ...tokens }
        : { provider: name, idToken: tokens.idToken };
    },
  };
}
