import { useLocalSearchParams } from 'expo-router';
import { CompatibilityReportScreen } from '@/components/readings/ReadingRequestScreen';

export default function CompatibilityReportRoute() {
  const { brideId, groomId } = useLocalSearchParams<{ brideId?: string; groomId?: string }>();
  return <CompatibilityReportScreen brideId={brideId} groomId={groomId} />;
}
