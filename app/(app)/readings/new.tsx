import { useLocalSearchParams } from 'expo-router';
import { PersonalReadingScreen } from '@/components/readings/ReadingRequestScreen';

export default function PersonalReadingRoute() {
  const { kind, personId } = useLocalSearchParams<{ kind?: string; personId?: string }>();
  return <PersonalReadingScreen kind={kind} personId={personId} />;
}
