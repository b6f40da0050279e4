import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { persistOptions, queryClient } from '@/lib/api/query-client';
import { useSettings } from '@/lib/stores/settings';

export function AppProviders({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useSettings((settings) => settings.theme);
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ThemeScope name={scheme} className="flex-1 overflow-hidden bg-background">
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </ThemeScope>
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}
