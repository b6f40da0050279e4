export type IdentityProviderName = 'apple' | 'google';

export type IdentityCredential =
  | { provider: 'google'; idToken: string }
  | { provider: 'apple'; idToken: string; nonce: string; authorizationCode: string };

export interface IdentityProvider {
  name: IdentityProviderName;
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<IdentityCredential | null>;
}
