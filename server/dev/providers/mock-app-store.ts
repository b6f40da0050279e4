import { randomUUID, type KeyObject } from 'node:crypto';

import { Router } from 'express';
import { jwtVerify } from 'jose';

import { createAppStoreSigner } from './keys.js';
import { getGracePeriodEndMs, type MockPurchase, type PurchaseLedger } from './ledger.js';

const TRANSACTION_NOT_FOUND = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };

/** Apple issues no transaction for a purchase that is pending or declined. */
const STATUS_CODES: Partial<Record<MockPurchase['state'], number>> = {
  paid: 1,
  expired: 2,
  gracePeriod: 4,
  refunded: 5,
};

export function hasAppleTransaction({ state }: MockPurchase): boolean {
  return state in STATUS_CODES;
}

/** The App Store Server API, under /Production and /Sandbox. */
export async function createMockAppStore(
  ledger: PurchaseLedger,
  bundleId: string,
  apiPublicKey: KeyObject,
) {
  const { rootCertificate, sign } = await createAppStoreSigner();
  const getEnvironment = (purchase: MockPurchase) => purchase.environment ?? 'Production';

  function signTransaction(purchase: MockPurchase, overrides = {}): Promise<string> {
    return sign({
      transactionId: purchase.orderId,
      originalTransactionId: purchase.id,
      bundleId,
      productId: purchase.productId,
      environment: getEnvironment(purchase),
      appAccountToken: purchase.accountToken,
      expiresDate: purchase.isSubscription ? purchase.expiresAtMs : undefined,
      revocationDate: purchase.state === 'refunded' ? Date.now() : undefined,
      ...overrides,
    });
  }

  async function signNotification(purchase: MockPurchase): Promise<string> {
    const data = { bundleId, signedTransactionInfo: await signTransaction(purchase) };
    return sign({ notificationUUID: randomUUID(), version: '2.0', data });
  }

  async function describeSubscription(purchase: MockPurchase) {
    const isInGracePeriod = purchase.state === 'gracePeriod';
    const lastTransaction = {
      originalTransactionId: purchase.id,
      status: STATUS_CODES[purchase.state],
      signedTransactionInfo: await signTransaction(purchase),
      signedRenewalInfo: await sign({
        autoRenewStatus: Number(purchase.willRenew),
        gracePeriodExpiresDate: isInGracePeriod ? getGracePeriodEndMs(purchase) : undefined,
      }),
    };
    return { data: [{ lastTransactions: [lastTransaction] }] };
  }

  const router = Router().get(
    '/:environment/inApps/v1/:resource/:id',
    async (request, response) => {
      const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
      const options = {
        audience: 'appstoreconnect-v1',
        requiredClaims: ['iss', 'iat', 'exp', 'bid'],
      };
      await jwtVerify(token, apiPublicKey, options);

      const { environment, resource, id } = request.params;
      const purchase = ledger.find(id);
      const isKnown = purchase?.store === 'apple' && getEnvironment(purchase) === environment;
      if (!isKnown || !hasAppleTransaction(purchase)) {
        response.status(404).json(TRANSACTION_NOT_FOUND);
      } else if (resource === 'subscriptions') {
        response.json(await describeSubscription(purchase));
      } else {
        response.json({ signedTransactionInfo: await signTransaction(purchase) });
      }
    },
  );

  return { router, rootCertificate, signTransaction, signNotification };
}
