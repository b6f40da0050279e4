import type { Transaction } from 'sequelize';

import { lockUser } from '../account/users.js';
import { PlanSchema } from '../entitlements/plans.js';
import { getActivePlan, setPlan } from '../entitlements/service.js';
import { DAY_MS, getInstantFromNow, HOUR_MS } from '../time.js';
import { Subscription } from './models.js';
import { findProduct, type PurchaseStatus } from './products.js';
import {
  createInvalidReceiptError,
  createOwnershipError,
  type StoreSubscription,
} from './store-purchase.js';

/** The stores retry a failed renewal for up to 60 days, and Google pauses for up to 3 months. */
const RECOVERY_WINDOW_MS = 100 * DAY_MS;

/** Sets the user's plan from the highest of their active subscriptions. The caller holds lockUser. */
async function updatePlan(userId: string, transaction: Transaction): Promise<void> {
  const paid = await Subscription.findAll({ where: { userId, status: 'paid' }, transaction });
  const getRank = ({ plan }: Subscription) => PlanSchema.options.indexOf(plan);
  const [highest] = paid
    .filter((subscription) => getActivePlan(subscription) !== 'free')
    .sort((first, second) => getRank(second) - getRank(first));
  await setPlan(userId, highest ?? null, transaction);
}

export async function endSubscription(
  subscription: Subscription,
  status: 'refunded' | 'replaced',
  transaction: Transaction,
): Promise<void> {
  await lockUser(subscription.userId, transaction);
  await subscription.update({ status }, { transaction });
  await updatePlan(subscription.userId, transaction);
}

/** When the polling job should next ask the store; null for never. */
function getNextCheckAt(purchase: StoreSubscription): Date | null {
  const periodEndMs = purchase.periodEnd?.getTime() ?? 0;
  if (purchase.needsAcknowledgement) return new Date();
  if (purchase.status === 'pending') return getInstantFromNow(HOUR_MS);
  if (purchase.status === 'paid') return new Date(Math.min(periodEndMs, Date.now() + DAY_MS));
  return Date.now() < periodEndMs + RECOVERY_WINDOW_MS ? getInstantFromNow(DAY_MS) : null;
}

function resolveStatus(purchase: StoreSubscription, stored: Subscription | null) {
  // Google can go on reporting a replaced or voided subscription as active.
  if (stored?.status === 'replaced') return 'replaced';
  const isVoided = stored?.store === 'google' && stored.status === 'refunded';
  if (isVoided && stored.orderId === purchase.orderId) return 'refunded';

  const hasEnded = !purchase.willRenew && Number(purchase.periodEnd) <= Date.now();
  return purchase.status === 'paid' && hasEnded ? 'expired' : purchase.status;
}

/** Records the store's current state for `userId`. Applying the same state again changes nothing. */
export async function applySubscription(
  purchase: StoreSubscription,
  userId: string,
  transaction: Transaction,
): Promise<PurchaseStatus> {
  const { store, storeKey, orderId, willRenew, periodEnd, replacedStoreKey } = purchase;
  const product = findProduct(purchase.productId);
  if (product?.kind !== 'subscription') throw createInvalidReceiptError('the product is unknown');

  await lockUser(userId, transaction);
  const stored = await Subscription.findOne({ where: { store, storeKey }, transaction });
  const previousUserId = stored?.userId ?? userId;
  // One Apple ID keeps its storeKey when it subscribes again under another account.
  const changesOwner = previousUserId !== userId;
  if (changesOwner && purchase.accountToken !== userId) throw createOwnershipError();

  const status = resolveStatus(purchase, stored);
  // Google reports no start of a period, so a period starts when its payment is first seen.
  const isSamePeriod = stored?.orderId === orderId && stored.status !== 'pending';
  const values = {
    userId,
    store,
    storeKey,
    orderId,
    status,
    willRenew,
    periodEnd,
    plan: product.plan,
    periodStart: isSamePeriod ? stored.periodStart : new Date(),
    nextCheckAt: getNextCheckAt(purchase),
  } as const;
  await (stored?.update(values, { transaction }) ?? Subscription.create(values, { transaction }));

  if (status === 'paid' && replacedStoreKey !== null) {
    const where = { store, storeKey: replacedStoreKey };
    const replaced = await Subscription.findOne({ where, transaction });
    if (replaced) await endSubscription(replaced, 'replaced', transaction);
  }
  if (changesOwner) {
    await lockUser(previousUserId, transaction);
    await updatePlan(previousUserId, transaction);
  }
  await updatePlan(userId, transaction);
  return status === 'replaced' ? 'expired' : status;
}
