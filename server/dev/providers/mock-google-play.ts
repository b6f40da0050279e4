import { randomUUID, type KeyObject } from 'node:crypto';

import express, { Router } from 'express';
import { jwtVerify } from 'jose';

import { getGracePeriodEndMs, type MockPurchase, type PurchaseLedger } from './ledger.js';

const SUBSCRIPTION_STATES: Record<MockPurchase['state'], string> = {
  paid: 'ACTIVE',
  pending: 'PENDING',
  declined: 'PENDING_PURCHASE_CANCELED',
  gracePeriod: 'IN_GRACE_PERIOD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

const PURCHASE_STATES: Partial<Record<MockPurchase['state'], number>> = { paid: 0, pending: 2 };
const PURCHASE_STATE_CANCELED = 1;

function describeSubscription(purchase: MockPurchase) {
  const { state, willRenew, isAcknowledged } = purchase;
  const stateName = state === 'paid' && !willRenew ? 'CANCELED' : SUBSCRIPTION_STATES[state];
  const expiryMs = state === 'gracePeriod' ? getGracePeriodEndMs(purchase) : purchase.expiresAtMs;
  const payment = { expiryTime: new Date(expiryMs), latestSuccessfulOrderId: purchase.orderId };
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${stateName}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: purchase.replacedId,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.accountToken },
    lineItems: [
      {
        productId: purchase.productId,
        autoRenewingPlan: { autoRenewEnabled: willRenew },
        ...(state !== 'pending' && payment),
      },
    ],
  };
}

function describeOneOff(purchase: MockPurchase) {
  return {
    purchaseState: PURCHASE_STATES[purchase.state] ?? PURCHASE_STATE_CANCELED,
    consumptionState: Number(purchase.isAcknowledged),
    orderId: purchase.orderId,
    obfuscatedExternalAccountId: purchase.accountToken,
  };
}

/** Google's OAuth token endpoint and the purchases part of the Play Developer API. */
export function createMockGooglePlay(
  ledger: PurchaseLedger,
  packageName: string,
  serviceAccountPublicKey: KeyObject,
): Router {
  const accessToken = randomUUID();
  const purchases = Router();

  purchases.use((request, response, next) => {
    if (request.headers.authorization === `Bearer ${accessToken}`) next();
    else response.sendStatus(401);
  });

  purchases.get('/voidedpurchases', (request, response) => {
    const voidedPurchases = ledger
      .list()
      .filter(({ store, state }) => store === 'google' && state === 'refunded')
      .filter(({ isSubscription }) => !isSubscription || request.query.type === '1')
      .map(({ id, orderId }) => ({ purchaseToken: id, orderId }));
    response.json({ voidedPurchases });
  });

  purchases.get('/subscriptionsv2/tokens/:token', (request, response) => {
    const purchase = ledger.find(request.params.token);
    if (purchase?.store !== 'google' || !purchase.isSubscription) response.sendStatus(400);
    else response.json(describeSubscription(purchase));
  });

  purchases.get('/products/:productId/tokens/:token', (request, response) => {
    const { productId, token } = request.params;
    const purchase = ledger.find(token);
    if (purchase?.store !== 'google' || purchase.productId !== productId) response.sendStatus(400);
    else response.json(describeOneOff(purchase));
  });

  purchases.post('/:collection/:productId/tokens/:tokenAndMethod', (request, response) => {
    const [token = '', method] = request.params.tokenAndMethod.split(':');
    const purchase = ledger.find(token);
    const expectedCall = purchase?.isSubscription
      ? 'subscriptions:acknowledge'
      : 'products:consume';
    if (!purchase || `${request.params.collection}:${method}` !== expectedCall) {
      response.sendStatus(400);
      return;
    }
    purchase.isAcknowledged = true;
    response.sendStatus(204);
  });

  return Router()
    .post('/token', express.urlencoded(), async (request, response) => {
      const requiredClaims = ['iss', 'aud', 'iat', 'exp', 'scope'];
      await jwtVerify(request.body.assertion, serviceAccountPublicKey, { requiredClaims });
      response.json({ access_token: accessToken, expires_in: 3600, token_type: 'Bearer' });
    })
    .use(`/androidpublisher/v3/applications/${packageName}/purchases`, purchases);
}
