import type { Transaction } from 'sequelize';

import { lockUser } from '../account/users.js';
import type { Dependencies } from '../dependencies.js';
import { hasUnlock } from '../entitlements/quotas.js';
import { ApiError } from '../http/errors.js';
import { assertAdult } from '../people/age.js';
import { getOwnedPerson } from '../people/service.js';
import { OneOffPurchase } from './models.js';
import { ONE_OFF_PRODUCT_IDS } from './products.js';
import { createInvalidReceiptError, type StoreOneOff } from './store-purchase.js';

type PurchaseRequest = Pick<OneOffPurchase, 'id' | 'userId' | 'type' | 'personIds'>;

/** Records whom a report is for before the store is opened, since a receipt cannot say that. */
export function createPendingPurchase(
  request: PurchaseRequest,
  { sequelize }: Dependencies,
): Promise<OneOffPurchase> {
  const { id, userId, type, personIds } = request;
  return sequelize.transaction(async (transaction) => {
    await lockUser(userId, transaction);
    const existing = await OneOffPurchase.findOne({ where: { id, userId }, transaction });
    if (existing) {
      if (existing.type === type && existing.personIds.join() === personIds.join()) return existing;
      throw new ApiError('conflict', `Purchase ${id} exists with another type or personIds.`);
    }

    for (const personId of personIds) {
      assertAdult(await getOwnedPerson(userId, personId, transaction));
    }
    if (await hasUnlock(userId, type, personIds, transaction)) {
      throw new ApiError('alreadyPurchased', `${type} is already unlocked for these people.`);
    }
    return OneOffPurchase.create({ ...request, status: 'pending' }, { transaction });
  });
}

function resolveStatus(purchase: StoreOneOff, stored: OneOffPurchase): OneOffPurchase['status'] {
  if (stored.storeKey !== purchase.storeKey) return purchase.status;
  // Google reports a refunded purchase as canceled, or even as still purchased.
  if (stored.store === 'google' && stored.status === 'refunded') return 'refunded';
  return stored.status === 'paid' && purchase.status === 'failed' ? 'refunded' : purchase.status;
}

/** Records the store's current state. Applying the same state again changes nothing. */
export async function applyOneOff(purchase: StoreOneOff, userId: string, transaction: Transaction) {
  const { store, storeKey, orderId, accountToken, productId, needsAcknowledgement } = purchase;
  await lockUser(userId, transaction);
  const stored =
    accountToken &&
    (await OneOffPurchase.findOne({ where: { userId, accountToken }, transaction }));
  if (!stored || ONE_OFF_PRODUCT_IDS[stored.type] !== productId) {
    throw createInvalidReceiptError(`no purchase of ${productId} has its account token`);
  }
  if (stored.status === 'paid' && stored.storeKey !== storeKey) {
    throw new ApiError('alreadyPurchased', `Another receipt paid for purchase ${stored.id}.`);
  }

  const status = resolveStatus(purchase, stored);
  await stored.update({ store, storeKey, orderId, status, needsAcknowledgement }, { transaction });
  return status;
}
