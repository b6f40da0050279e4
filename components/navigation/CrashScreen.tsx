import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ErrorState } from '@/components/ui/States';
import { AppProviders } from './AppProviders';

/** The root error boundary. It replaces the root layout, so it needs its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <AppProviders>
      <Screen>
        <ErrorState error={error} onRetry={() => void retry()} />
      </Screen>
    </AppProviders>
  );
}
