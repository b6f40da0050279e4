import { Redirect, useLocalSearchParams } from 'expo-router';
import { PurchaseResultScreen } from '@/components/billing/PurchaseResultScreen';
import { PAID_OFFERS } from '@/lib/api/billing';
import { PURCHASE_RESULTS } from '@/lib/billing/purchases';

export default function PurchaseResultRoute() {
  const params = useLocalSearchParams<{ result?: string; offer?: string }>();
  const result = PURCHASE_RESULTS.find((value) => value === params.result);
  const offer = PAID_OFFERS.find((value) => value === params.offer);
  return result && offer ? (
    <PurchaseResultScreen result={result} offer={offer} />
  ) : (
    <Redirect href="/plans" />
  );
}
