import { useLocalSearchParams } from 'expo-router';
import { MatchResultScreen } from '@/components/match/MatchResultScreen';

export default function MatchResultRoute() {
  const { bride, groom } = useLocalSearchParams<{ bride?: string; groom?: string }>();
  return <MatchResultScreen personIds={{ bride, groom }} />;
}
