import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/lib/theme/theme';

export function ThemedStack({ children }: { children?: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      {children}
    </Stack>
  );
}
