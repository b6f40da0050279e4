import { User } from '../account/model.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { IdSchema } from '../http/schemas.js';
import { OneOffPurchase, Subscription } from './models.js';
import { applyOneOff } from './one-offs.js';
import type { PurchaseStatus } from './products.js';
import { createOwnershipError, type StorePurchase } from './store-purchase.js';
import { applySubscription } from './subscriptions.js';

/** The account that the purchase was made for or, failing that, the one that first claimed it. */
async function findOwnerId(purchase: StorePurchase): Promise<string | undefined> {
  const { kind, store, storeKey, accountToken } = purchase;
  if (kind === 'oneOff') {
    if (!accountToken) return undefined;
    return (await OneOffPurchase.findOne({ where: { accountToken } }))?.userId;
  }
  const buyer = accountToken ? await User.findByPk(accountToken) : null;
  return buyer?.id ?? (await Subscription.findOne({ where: { store, storeKey } }))?.userId;
}

/** Runs after the grant is committed. The polling job repeats it after a failure. */
async function acknowledgePurchase(purchase: StorePurchase, { stores, logger }: Dependencies) {
  try {
    await stores.google.acknowledge(purchase);
  } catch (error) {
    logger.error({ error }, 'Acknowledging a Google Play purchase failed');
  }
}

/**
 * Applies a store's state to the account that owns the purchase. `claimantId` is the user who sent
 * the receipt. They receive a subscription that has no owner: one bought with an offer code, or for
 * an account that has since been deleted.
 */
export async function applyPurchase(
  fetched: StorePurchase,
  dependencies: Dependencies,
  claimantId?: string,
): Promise<PurchaseStatus> {
  const purchase = {
    ...fetched,
    accountToken: IdSchema.safeParse(fetched.accountToken).data ?? null,
  };
  const userId = (await findOwnerId(purchase)) ?? claimantId;
  if (!userId) throw new ApiError('notFound', 'No account owns this purchase.');
  if (claimantId && claimantId !== userId) throw createOwnershipError();

  const status = await dependencies.sequelize.transaction((transaction) =>
    purchase.kind === 'subscription'
      ? applySubscription(purchase, userId, transaction)
      : applyOneOff(purchase, userId, transaction),
  );
  if (purchase.needsAcknowledgement) await acknowledgePurchase(purchase, dependencies);
  return status;
}

/** The state is fetched anew, so a repeated, late or unknown type of notification is harmless. */
export async function applyAppleNotification(signedPayload: string, dependencies: Dependencies) {
  const receipt = await dependencies.stores.apple.readNotification(signedPayload);
  if (!receipt) return;

  try {
    await applyPurchase(await dependencies.stores.apple.fetchReceipt(receipt), dependencies);
  } catch (error) {
    // Apple repeats a notification that fails, which helps only with a temporary failure.
    const isPermanent = error instanceof ApiError && error.status < 500;
    if (!isPermanent) throw error;
    dependencies.logger.warn({ code: error.code }, 'Apple notification ignored');
  }
}
