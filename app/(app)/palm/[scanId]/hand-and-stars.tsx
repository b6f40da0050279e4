import { useLocalSearchParams } from 'expo-router';
import { HandAndStarsScreen } from '@/components/palm/hand-and-stars/HandAndStarsScreen';

export default function HandAndStarsRoute() {
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  return <HandAndStarsScreen scanId={scanId} />;
}
