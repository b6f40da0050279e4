import { useLocalSearchParams } from 'expo-router';
import { ReadingScreen } from '@/components/readings/ReadingScreen';

export default function ReadingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingScreen readingId={id} />;
}
