import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/lib/services/services';
import { useSession } from '@/lib/stores/session';
import { AppProviders } from './AppProviders';
import { ThemedStack } from './ThemedStack';
import { useAppStartup } from './use-app-startup';

function SessionStack() {
  const isReady = useAppStartup();
  const isSignedIn = useSession((session) => session.token !== null);
  const { pdfSharer } = useServices();

  useEffect(() => {
    if (!isSignedIn) pdfSharer.clear();
  }, [isSignedIn, pdfSharer]);

  if (!isReady) return null;
  return (
    <ThemedStack>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </ThemedStack>
  );
}

export function RootLayout() {
  return (
    <AppProviders>
      <SessionStack />
    </AppProviders>
  );
}
