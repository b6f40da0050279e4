import { z } from 'zod';

import { summarizeEntitlement } from '../entitlements/service.js';
import { definePublicRoute, defineRoute } from '../http/define-route.js';
import { IdParamsSchema } from '../http/schemas.js';
import { OneOffPurchase } from './models.js';
import { createPendingPurchase } from './one-offs.js';
import { findProduct, ONE_OFF_PRODUCT_IDS, PRODUCTS } from './products.js';
import { applyAppleNotification, applyPurchase } from './receipts.js';
import {
  CatalogueSchema,
  OneOffPurchaseSchema,
  PurchaseRequestSchema,
  ReceiptResultSchema,
  ReceiptSchema,
} from './schemas.js';
import { createInvalidReceiptError } from './store-purchase.js';

const MAX_LISTED_PURCHASES = 200;

function serializePurchase(purchase: OneOffPurchase) {
  return { ...purchase.get(), productId: ONE_OFF_PRODUCT_IDS[purchase.type] };
}

export const billingRoutes = [
  defineRoute({
    method: 'get',
    path: '/billing/products',
    operationId: 'listProducts',
    summary: 'List the store products; their prices come from the store',
    response: CatalogueSchema,
    handler: async ({ user }) => ({ products: PRODUCTS, subscriptionAccountToken: user.id }),
  }),

  defineRoute({
    method: 'get',
    path: '/billing/purchases',
    operationId: 'listPurchases',
    summary: `List the latest ${MAX_LISTED_PURCHASES} one-off purchases, newest first`,
    response: z.object({ purchases: z.array(OneOffPurchaseSchema) }),
    async handler({ user }) {
      const purchases = await OneOffPurchase.findAll({
        where: { userId: user.id },
        order: [['createdAt', 'DESC']],
        limit: MAX_LISTED_PURCHASES,
      });
      return { purchases: purchases.map(serializePurchase) };
    },
  }),

  defineRoute({
    method: 'put',
    path: '/billing/purchases/:id',
    operationId: 'createPurchase',
    summary: 'Create a pending one-off purchase, before opening the store',
    params: IdParamsSchema,
    body: PurchaseRequestSchema,
    response: OneOffPurchaseSchema,
    errors: ['notFound', 'personUnderage', 'alreadyPurchased', 'conflict'],
    async handler({ user, params, body, dependencies }) {
      const request = { ...body, id: params.id, userId: user.id };
      return serializePurchase(await createPendingPurchase(request, dependencies));
    },
  }),

  defineRoute({
    method: 'post',
    path: '/billing/purchases/:id/cancel',
    operationId: 'cancelPurchase',
    summary: 'Mark a pending purchase as failed; a later receipt still completes it',
    params: IdParamsSchema,
    async handler({ user, params }) {
      const where = { id: params.id, userId: user.id, status: 'pending', storeKey: null };
      await OneOffPurchase.update({ status: 'failed' }, { where });
    },
  }),

  defineRoute({
    method: 'post',
    path: '/billing/receipts',
    operationId: 'submitReceipt',
    summary: 'Verify a new or restored purchase with its store; safe to repeat',
    body: ReceiptSchema,
    response: ReceiptResultSchema,
    errors: [
      'receiptInvalid',
      'receiptOwnedByAnotherAccount',
      'alreadyPurchased',
      'storeUnavailable',
      'rateLimited',
    ],
    async handler({ user, body, dependencies }) {
      const product = findProduct(body.productId);
      if (!product) throw createInvalidReceiptError('the product is unknown');

      await dependencies.rateLimits.receiptByUser.consume(user.id);
      const purchase = await dependencies.stores[body.store].fetchReceipt(body.receipt, product);
      const status = await applyPurchase(purchase, dependencies, user.id);
      return { status, entitlement: await summarizeEntitlement(user.id, dependencies) };
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/billing/apple/notifications',
    operationId: 'receiveAppleNotification',
    summary: 'Receive an App Store Server Notification, version 2',
    body: z.object({ signedPayload: z.string() }),
    errors: ['receiptInvalid', 'storeUnavailable'],
    handler: ({ body, dependencies }) => applyAppleNotification(body.signedPayload, dependencies),
  }),
];
