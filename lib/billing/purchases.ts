import { randomUUID } from 'expo-crypto';
import { readResponse, type ApiClient } from '@/lib/api/client';
import type { OneOffType } from '@/lib/api/entitlement';
import { hasErrorCode, isConnectionError } from '@/lib/api/errors';
import type { Billing, PurchaseRequest, StorePurchase } from '@/lib/services/billing';

export const PURCHASE_RESULTS = ['paid', 'pending', 'cancelled', 'failed', 'unconfirmed'] as const;
/** 'unconfirmed': the store has a receipt that has not reached the server yet. */
export type PurchaseResult = (typeof PURCHASE_RESULTS)[number];

export interface BillingContext {
  api: ApiClient;
  billing: Billing;
}

async function submitReceipt(
  { api, billing }: BillingContext,
  { id, productId, receipt }: StorePurchase,
) {
  const { status } = await readResponse(
    api.POST('/billing/receipts', { body: { store: billing.store, productId, receipt } }),
  );
  if (status !== 'pending') await billing.finish(id);
  return status;
}

async function runPurchase(
  context: BillingContext,
  request: PurchaseRequest,
): Promise<PurchaseResult> {
  const outcome = await context.billing
    .purchase(request)
    .catch(() => ({ status: 'failed' as const }));
  if (outcome.status !== 'completed') return outcome.status;
  try {
    const status = await submitReceipt(context, outcome.purchase);
    return status === 'paid' || status === 'pending' ? status : 'failed';
  } catch (error) {
    if (hasErrorCode(error, 'receiptInvalid', 'receiptOwnedByAnotherAccount', 'alreadyPurchased'))
      throw error;
    return 'unconfirmed';
  }
}

/** Asks the server first, so that the store never opens without a connection. */
export async function buySubscription(
  context: BillingContext,
  productId: string,
): Promise<PurchaseResult> {
  const { subscriptionAccountToken } = await readResponse(context.api.GET('/billing/products'));
  return runPurchase(context, {
    productId,
    isSubscription: true,
    accountToken: subscriptionAccountToken,
  });
}

export async function buyOneOff(
  context: BillingContext,
  type: OneOffType,
  personIds: string[],
): Promise<PurchaseResult> {
  const params = { path: { id: randomUUID() } };
  const { productId, accountToken } = await readResponse(
    context.api.PUT('/billing/purchases/{id}', { params, body: { type, personIds } }),
  );
  const result = await runPurchase(context, { productId, isSubscription: false, accountToken });
  if (result === 'cancelled' || result === 'failed') {
    // A purchase that stays pending on the server grants nothing, so this call may fail.
    await context.api.POST('/billing/purchases/{id}/cancel', { params }).catch(() => undefined);
  }
  return result;
}

/** Returns the number that are paid. If none is and one was refused, it throws that refusal. */
export async function submitReceipts(
  context: BillingContext,
  purchases: StorePurchase[],
): Promise<number> {
  let paidCount = 0;
  let refusal: unknown;
  for (const purchase of purchases) {
    try {
      if ((await submitReceipt(context, purchase)) === 'paid') paidCount += 1;
    } catch (error) {
      if (isConnectionError(error)) throw error;
      refusal = error;
    }
  }
  if (paidCount === 0 && refusal) throw refusal;
  return paidCount;
}
