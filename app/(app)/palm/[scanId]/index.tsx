import { useLocalSearchParams } from 'expo-router';
import { ResultScreen } from '@/components/palm/result/ResultScreen';

export default function PalmResultRoute() {
  const { scanId, line } = useLocalSearchParams<{ scanId: string; line?: string }>();
  return <ResultScreen scanId={scanId} initialLine={line} />;
}
