import { useLocalSearchParams } from 'expo-router';
import { PlansScreen } from '@/components/billing/PlansScreen';
import { FEATURES } from '@/lib/api/entitlement';

export default function PlansRoute() {
  const params = useLocalSearchParams<{ feature?: string; personIds?: string }>();
  return (
    <PlansScreen
      feature={FEATURES.find((feature) => feature === params.feature)}
      personIds={params.personIds?.split(',').filter(Boolean) ?? []}
    />
  );
}
