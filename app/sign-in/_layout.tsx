import { ThemedStack } from '@/components/navigation/ThemedStack';

export const unstable_settings = { anchor: 'index' };

export default function SignInLayout() {
  return <ThemedStack />;
}
