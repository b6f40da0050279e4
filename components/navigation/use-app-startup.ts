import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useServices } from '@/lib/services/services';
import { restoreAccountStores } from '@/lib/stores/account-store';
import { restoreSession } from '@/lib/stores/session';
import { useSettings } from '@/lib/stores/settings';

const FONTS = {
  Fraunces_600SemiBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_500Medium,
  NotoSansDevanagari_600SemiBold,
  NotoSansDevanagari_700Bold,
  ...Ionicons.font,
};

/** Loads fonts, settings, the session and the cache behind the splash screen; true once done. */
export function useAppStartup(): boolean {
  const { tokenStore } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isCacheRestoring = useIsRestoring();
  const [isStorageRead, setIsStorageRead] = useState(false);
  const isReady = (areFontsLoaded || fontError !== null) && isStorageRead && !isCacheRestoring;

  useEffect(() => {
    void Promise.allSettled([
      restoreSession(tokenStore),
      restoreAccountStores(),
      useSettings.persist.rehydrate(),
    ]).then(() => setIsStorageRead(true));
  }, [tokenStore]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
