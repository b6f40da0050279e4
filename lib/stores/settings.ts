import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/lib/i18n/translator';
import type { ColorScheme } from '@/lib/theme/tokens';

export type ThemePreference = ColorScheme | 'system';

interface Settings {
  language: Language;
  theme: ThemePreference;
}

/** Choices that belong to the phone and outlast a sign-out. */
export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({
      language: getLocales()[0].languageCode === 'hi' ? 'hi' : 'en',
      theme: 'system',
    }),
    {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export function setLanguage(language: Language) {
  useSettings.setState({ language });
}
