import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  buyOneOff,
  buySubscription,
  submitReceipts,
  type BillingContext,
} from '@/lib/billing/purchases';
import { useServices } from '@/lib/services/services';
import { readResponse, useApi } from './client';
import { ENTITLEMENT_QUERY_KEY, type OneOffType } from './entitlement';
import { ApiError } from './errors';
import type { components } from './generated/schema';

export type Plan = components['schemas']['Plan'];
/** By plan or one-off type; an offer that the store does not list is absent. */
export type Offers = Partial<
  Record<Plan | OneOffType, { productId: string; displayPrice: string }>
>;
export type Order = { offer: Plan; productId: string } | { offer: OneOffType; personIds: string[] };

export const PAID_OFFERS: readonly Order['offer'][] = [
  'premium',
  'premiumPlus',
  'family',
  'handStars',
  'kundliMatch',
];

function useBillingContext(): () => BillingContext {
  const api = useApi();
  const { billing } = useServices();
  return () => {
    if (!billing) throw new ApiError('storeUnavailable');
    return { api, billing };
  };
}

async function fetchOffers({ api, billing }: BillingContext): Promise<Offers> {
  const { products } = await readResponse(api.GET('/billing/products'));
  const listIds = (kind: string) =>
    products.filter((product) => product.kind === kind).map(({ id }) => id);
  const storeProducts = await billing
    .getProducts(listIds('subscription'), listIds('oneOff'))
    .catch(() => []);
  if (storeProducts.length === 0) throw new ApiError('storeUnavailable');

  const offers: Offers = {};
  for (const product of products) {
    const displayPrice = storeProducts.find(({ id }) => id === product.id)?.displayPrice;
    if (displayPrice)
      offers[product.kind === 'subscription' ? product.plan : product.type] = {
        productId: product.id,
        displayPrice,
      };
  }
  return offers;
}

export function useOffers() {
  const getContext = useBillingContext();
  return useQuery({
    queryKey: ['offers'],
    queryFn: () => fetchOffers(getContext()),
    meta: { persist: false },
  });
}

function useBillingMutation<Result, Input = void>(
  runMutation: (context: BillingContext, input: Input) => Promise<Result>,
) {
  const getContext = useBillingContext();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => runMutation(getContext(), input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY }),
  });
}

export function usePurchase() {
  return useBillingMutation((context, order: Order) =>
    'productId' in order
      ? buySubscription(context, order.productId)
      : buyOneOff(context, order.offer, order.personIds),
  );
}

export function useRestorePurchases() {
  return useBillingMutation(async (context) =>
    submitReceipts(context, await context.billing.restore()),
  );
}

export function useSubmitUnfinishedPurchases() {
  return useBillingMutation(async (context) =>
    submitReceipts(context, await context.billing.listUnfinished()),
  );
}
