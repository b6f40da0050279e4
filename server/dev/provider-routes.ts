import { z } from 'zod';

import { computeSha256 } from '../src/auth/hashing.js';
import {
  applyGoogleRefundsJob,
  refreshOneOffsJob,
  refreshSubscriptionsJob,
} from '../src/billing/jobs.js';
import { Subscription } from '../src/billing/models.js';
import { StoreSchema } from '../src/billing/products.js';
import { applyAppleNotification } from '../src/billing/receipts.js';
import type { Dependencies } from '../src/dependencies.js';
import { definePublicRoute } from '../src/http/define-route.js';
import { ApiError } from '../src/http/errors.js';
import { PURCHASE_EVENTS, type MockPurchase } from './providers/ledger.js';
import { hasAppleTransaction } from './providers/mock-app-store.js';
import type { MockProviders } from './providers/mock-providers.js';

const MockPurchaseSchema = z.object({
  id: z.string(),
  store: StoreSchema,
  productId: z.string(),
  state: z.string(),
  receipt: z.string().nullable(),
});

export function createDevProviderRoutes({ identity, ledger, appStore }: MockProviders) {
  function getPurchase(id: string): MockPurchase {
    const purchase = ledger.find(id);
    if (!purchase) throw new ApiError('notFound', `Mock purchase ${id} does not exist.`);
    return purchase;
  }

  async function serializePurchase(purchase: MockPurchase) {
    if (purchase.store === 'google') return { ...purchase, receipt: purchase.id };
    const receipt = hasAppleTransaction(purchase) ? await appStore.signTransaction(purchase) : null;
    return { ...purchase, receipt };
  }

  /** Delivers at once what Apple's notification or the next Google poll would bring. */
  async function notifyServer(purchase: MockPurchase, dependencies: Dependencies) {
    if (purchase.store === 'apple') {
      await applyAppleNotification(await appStore.signNotification(purchase), dependencies);
      return;
    }
    await Subscription.update({ nextCheckAt: new Date() }, { where: { storeKey: purchase.id } });
    for (const job of [applyGoogleRefundsJob, refreshSubscriptionsJob, refreshOneOffsJob]) {
      await job.run(dependencies);
    }
  }

  return [
    definePublicRoute({
      method: 'post',
      path: '/dev/id-tokens',
      operationId: 'createDevIdToken',
      summary: "Return what the provider's sign-in sheet would",
      body: z.object({
        provider: z.enum(['google', 'apple']),
        email: z.string(),
        nonce: z.string().optional().describe('As given to the provider, so already hashed.'),
      }),
      response: z.object({ idToken: z.string(), authorizationCode: z.string() }),
      async handler({ body: { provider, email, nonce } }) {
        const claims = { sub: computeSha256(email), email, email_verified: true, nonce };
        return {
          idToken: await identity.signIdToken(provider, claims),
          authorizationCode: identity.createAuthorizationCode(),
        };
      },
    }),

    definePublicRoute({
      method: 'post',
      path: '/dev/store/purchases',
      operationId: 'createDevPurchase',
      summary: 'Buy a product in a mock store',
      body: z.object({
        store: StoreSchema,
        productId: z.string(),
        accountToken: z.string(),
        state: z.enum(['paid', 'pending']).default('paid'),
      }),
      response: MockPurchaseSchema,
      async handler({ body }) {
        const current = ledger
          .list()
          .filter(({ store, isSubscription }) => store === body.store && isSubscription)
          .findLast(({ accountToken }) => accountToken === body.accountToken);
        return serializePurchase(ledger.create({ ...body, replacedId: current?.id }));
      },
    }),

    definePublicRoute({
      method: 'get',
      path: '/dev/store/purchases/:id',
      operationId: 'getDevPurchase',
      summary: "Get a mock purchase's current state and receipt",
      params: z.object({ id: z.string() }),
      response: MockPurchaseSchema,
      handler: ({ params }) => serializePurchase(getPurchase(params.id)),
    }),

    definePublicRoute({
      method: 'post',
      path: '/dev/store/purchases/:id/events',
      operationId: 'applyDevPurchaseEvent',
      summary: 'Change a mock purchase and let the server learn of it',
      params: z.object({ id: z.string() }),
      body: z.object({ event: z.enum(PURCHASE_EVENTS) }),
      response: MockPurchaseSchema,
      async handler({ params, body, dependencies }) {
        const purchase = getPurchase(params.id);
        ledger.applyEvent(purchase, body.event);
        await notifyServer(purchase, dependencies);
        return serializePurchase(purchase);
      },
    }),
  ];
}
