import { useLocalSearchParams } from 'expo-router';
import { KundliScreen } from '@/components/kundli/KundliScreen';

export default function KundliRoute() {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return <KundliScreen sectionKey={section} />;
}
