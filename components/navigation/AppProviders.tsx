import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { persistOptions, queryClient } from '@/lib/api/query-client';
import { useOpenSheetCount } from '@/lib/stores/open-sheets';
import { useSettings } from '@/lib/stores/settings';

/** Keeps VoiceOver and TalkBack out of the screens while a sheet covers them. */
function ScreenLayer({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
}

/** The app may have closed before its last change was saved, so even a recent copy is refetched. */
function markRestoredQueriesStale() {
  return queryClient.invalidateQueries({ refetchType: 'none' });
}

export function AppProviders({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useSettings((settings) => settings.theme);
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
        onSuccess={markRestoredQueriesStale}
      >
        <ThemeScope name={scheme} className="flex-1 overflow-hidden bg-background">
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <BottomSheetModalProvider>
            <ScreenLayer>{children}</ScreenLayer>
          </BottomSheetModalProvider>
        </ThemeScope>
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}
