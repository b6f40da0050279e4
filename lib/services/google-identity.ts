// Expo Go lacks this native module, so only the production entry imports this file.
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { IdentityProvider } from './identity';

export function createGoogleIdentityProvider(clientIds: {
  webClientId: string;
  iosClientId: string;
}): IdentityProvider {
  return {
    name: 'google',
    async requestCredential() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices();
      // The server accepts each ID token once, so a cached one must not be returned.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      if (!response.data.idToken) throw new Error('Google returned no idToken; check webClientId');
      return { provider: 'google', idToken: response.data.idToken };
    },
  };
}
