import { SignJWT } from 'jose';
import { z } from 'zod';

import { createUnavailableError, requestProvider } from '../providers/request.js';
import type { AppleSettings } from '../providers/settings.js';
import { verifyAppleJws } from './apple-signature.js';
import { findProduct } from './products.js';
import {
  createInvalidReceiptError,
  type StoreClient,
  type StoreOneOff,
  type StorePurchase,
  type StoreSubscription,
} from './store-purchase.js';

const SUBSCRIPTION_STATUS = { active: 1, gracePeriod: 4, revoked: 5 };
const AUTO_RENEW_ON = 1;

const TransactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  appAccountToken: z.string().optional(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});
type Transaction = z.infer<typeof TransactionSchema>;

const RenewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});

const StatusResponseSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.number(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

const NotificationSchema = z.object({
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

function convertTransaction(transaction: Transaction) {
  return {
    store: 'apple' as const,
    orderId: transaction.transactionId,
    accountToken: transaction.appAccountToken ?? null,
    productId: transaction.productId,
    needsAcknowledgement: false,
  };
}

function convertStatus(status: number, transaction: Transaction): StoreSubscription['status'] {
  const { active, gracePeriod, revoked } = SUBSCRIPTION_STATUS;
  if (status === revoked || transaction.revocationDate !== undefined) return 'refunded';
  return status === active || status === gracePeriod ? 'paid' : 'expired';
}

/** A client of the App Store Server API. */
export class AppStore implements StoreClient {
  private readonly transactionSchema;

  constructor(private readonly settings: AppleSettings) {
    this.transactionSchema = TransactionSchema.extend({ bundleId: z.literal(settings.bundleId) });
  }

  /** `receipt` is StoreKit's jwsRepresentation. It may be stale, so the state is fetched anew. */
  async fetchReceipt(receipt: string): Promise<StorePurchase> {
    const { productId, transactionId, originalTransactionId } =
      await this.verifyTransaction(receipt);
    const product = findProduct(productId);
    if (!product) throw createInvalidReceiptError(`productId ${productId} is unknown`);

    return product.kind === 'subscription'
      ? this.fetchSubscription(originalTransactionId)
      : this.fetchOneOff(transactionId);
  }

  /** The signed transaction of a version 2 notification, if it is about one. */
  async readNotification(signedPayload: string): Promise<string | undefined> {
    const { rootCertificate } = this.settings;
    const { data } = await verifyAppleJws(signedPayload, rootCertificate, NotificationSchema);
    return data?.signedTransactionInfo;
  }

  async fetchSubscription(storeKey: string): Promise<StoreSubscription> {
    const { data } = StatusResponseSchema.parse(await this.get(`subscriptions/${storeKey}`));
    const latest = data
      .flatMap(({ lastTransactions }) => lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === storeKey);
    if (!latest) throw createInvalidReceiptError('the App Store lists no such subscription');

    const { rootCertificate } = this.settings;
    const transaction = await this.verifyTransaction(latest.signedTransactionInfo);
    const renewal = await verifyAppleJws(latest.signedRenewalInfo, rootCertificate, RenewalSchema);
    const isInGracePeriod = latest.status === SUBSCRIPTION_STATUS.gracePeriod;
    const periodEndMs = isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
    return {
      ...convertTransaction(transaction),
      kind: 'subscription',
      storeKey,
      status: convertStatus(latest.status, transaction),
      periodEnd: periodEndMs === undefined ? null : new Date(periodEndMs),
      willRenew: renewal.autoRenewStatus === AUTO_RENEW_ON,
      replacedStoreKey: null,
    };
  }

  private async fetchOneOff(storeKey: string): Promise<StoreOneOff> {
    const { signedTransactionInfo } = z
      .object({ signedTransactionInfo: z.string() })
      .parse(await this.get(`transactions/${storeKey}`));
    const transaction = await this.verifyTransaction(signedTransactionInfo);
    const status = transaction.revocationDate === undefined ? 'paid' : 'refunded';
    return { ...convertTransaction(transaction), kind: 'oneOff', storeKey, status };
  }

  private verifyTransaction(jws: string): Promise<Transaction> {
    return verifyAppleJws(jws, this.settings.rootCertificate, this.transactionSchema);
  }

  /** App Review and TestFlight buy in the sandbox, so it is tried after production. */
  private async get(path: string): Promise<unknown> {
    const { urls, bundleId, storeIssuerId, storeKey } = this.settings;
    const token = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: storeKey.id, typ: 'JWT' })
      .setIssuer(storeIssuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(storeKey.privateKey);
    const request = (baseUrl: string) =>
      requestProvider('storeUnavailable', `${baseUrl}/inApps/v1/${path}`, {
        headers: { Authorization: `Bearer ${token}` },
      });

    const production = await request(urls.productionStore);
    if (production.status === 200) return production.body;

    // Production answers 401 until the app's first release.
    if (production.status === 404 || production.status === 401) {
      const sandbox = await request(urls.sandboxStore);
      if (sandbox.status === 200) return sandbox.body;
      if (sandbox.status !== 404) {
        throw createUnavailableError('storeUnavailable', urls.sandboxStore, sandbox.status);
      }
    }
    throw production.status === 404
      ? createInvalidReceiptError('the App Store has no such transaction')
      : createUnavailableError('storeUnavailable', urls.productionStore, production.status);
  }
}
