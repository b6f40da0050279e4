import { Op } from 'sequelize';

import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { Job } from '../jobs/scheduler.js';
import { OneOffPurchase, Subscription } from './models.js';
import { ONE_OFF_PRODUCT_IDS } from './products.js';
import { applyPurchase } from './receipts.js';
import type { StorePurchase } from './store-purchase.js';
import { endSubscription } from './subscriptions.js';

const MAX_SUBSCRIPTIONS_PER_RUN = 500;

/** Logs a failure, so that the run continues. `stopPolling` runs if the store has no such purchase. */
async function refreshPurchase(
  request: Promise<StorePurchase>,
  stopPolling: () => Promise<unknown>,
  dependencies: Dependencies,
): Promise<void> {
  try {
    await applyPurchase(await request, dependencies);
  } catch (error) {
    dependencies.logger.error({ error }, 'Refreshing a purchase failed');
    if (error instanceof ApiError && error.code === 'receiptInvalid') await stopPolling();
  }
}

/** Google sends no notifications without Cloud Pub/Sub. For Apple this covers lost ones. */
export const refreshSubscriptionsJob: Job = {
  name: 'refresh-subscriptions',
  cron: '*/5 * * * *',
  async run(dependencies) {
    const due = await Subscription.findAll({
      where: { nextCheckAt: { [Op.lte]: new Date() } },
      order: ['nextCheckAt'],
      limit: MAX_SUBSCRIPTIONS_PER_RUN,
    });
    for (const subscription of due) {
      await refreshPurchase(
        dependencies.stores[subscription.store].fetchSubscription(subscription.storeKey),
        () => subscription.update({ nextCheckAt: null }),
        dependencies,
      );
    }
  },
};

/** Completes Google Play one-offs that were pending, or that could not be consumed. */
export const refreshOneOffsJob: Job = {
  name: 'refresh-one-offs',
  cron: '*/15 * * * *',
  async run(dependencies) {
    const unsettled = await OneOffPurchase.findAll({
      where: { store: 'google', [Op.or]: [{ status: 'pending' }, { needsAcknowledgement: true }] },
    });
    for (const purchase of unsettled) {
      const { storeKey, type } = purchase;
      if (storeKey === null) continue;
      const status = purchase.status === 'pending' ? 'failed' : purchase.status;
      await refreshPurchase(
        dependencies.stores.google.fetchOneOff(storeKey, ONE_OFF_PRODUCT_IDS[type]),
        () => purchase.update({ status, needsAcknowledgement: false }),
        dependencies,
      );
    }
  },
};

export const applyGoogleRefundsJob: Job = {
  name: 'apply-google-refunds',
  cron: '41 */6 * * *',
  async run({ stores, sequelize }) {
    for await (const { purchaseToken, orderId } of stores.google.listVoidedPurchases()) {
      const where = { store: 'google', storeKey: purchaseToken, status: 'paid' };
      await OneOffPurchase.update({ status: 'refunded' }, { where });

      // Renewals share a token, and only a refund of the current order ends the plan.
      const subscription = await Subscription.findOne({ where });
      if (subscription && subscription.orderId === orderId) {
        await sequelize.transaction((transaction) =>
          endSubscription(subscription, 'refunded', transaction),
        );
      }
    }
  },
};
