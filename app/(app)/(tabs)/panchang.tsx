import { useLocalSearchParams } from 'expo-router';
import { PanchangScreen } from '@/components/panchang/PanchangScreen';

export default function PanchangRoute() {
  const { section, date } = useLocalSearchParams<{ section?: string; date?: string }>();
  return <PanchangScreen sectionKey={section} requestedDate={date} />;
}
