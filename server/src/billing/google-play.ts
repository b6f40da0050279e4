import { SignJWT } from 'jose';
import { z } from 'zod';

import { createUnavailableError, requestProvider } from '../providers/request.js';
import type { GoogleSettings } from '../providers/settings.js';
import { MINUTE_MS } from '../time.js';
import type { Product, PurchaseStatus } from './products.js';
import {
  createInvalidReceiptError,
  type StoreClient,
  type StoreOneOff,
  type StorePurchase,
  type StoreSubscription,
} from './store-purchase.js';

const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const NOT_CONSUMED = 0;

/** Indexed by purchaseState. */
const ONE_OFF_STATUSES = ['paid', 'failed', 'pending'] as const;

/** Any other state (on hold, paused, expired) grants nothing. */
const SUBSCRIPTION_STATUSES: Record<string, PurchaseStatus> = {
  SUBSCRIPTION_STATE_ACTIVE: 'paid',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'paid',
  SUBSCRIPTION_STATE_CANCELED: 'paid',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'failed',
};

const AccessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const ProductPurchaseSchema = z.object({
  purchaseState: z.number(),
  consumptionState: z.number().optional(),
  orderId: z.string().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

const SubscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      latestSuccessfulOrderId: z.string().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

const VoidedPurchaseSchema = z.object({
  purchaseToken: z.string(),
  orderId: z.string().optional(),
});

const VoidedPageSchema = z.object({
  voidedPurchases: z.array(VoidedPurchaseSchema).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

/** A client of the Google Play Developer API. */
export class GooglePlay implements StoreClient {
  private accessToken = { value: '', expiresAtMs: 0 };

  constructor(private readonly settings: GoogleSettings) {}

  /** `receipt` is the purchase token. */
  fetchReceipt(receipt: string, product: Product): Promise<StorePurchase> {
    return product.kind === 'subscription'
      ? this.fetchSubscription(receipt)
      : this.fetchOneOff(receipt, product.id);
  }

  async fetchOneOff(storeKey: string, productId: string): Promise<StoreOneOff> {
    const purchase = ProductPurchaseSchema.parse(
      await this.request('GET', `products/${productId}/tokens/${storeKey}`),
    );
    const status = ONE_OFF_STATUSES[purchase.purchaseState] ?? 'failed';
    const isConsumed = (purchase.consumptionState ?? NOT_CONSUMED) !== NOT_CONSUMED;
    return {
      kind: 'oneOff',
      store: 'google',
      storeKey,
      orderId: purchase.orderId ?? null,
      accountToken: purchase.obfuscatedExternalAccountId ?? null,
      productId,
      status,
      needsAcknowledgement: status === 'paid' && !isConsumed,
    };
  }

  async fetchSubscription(storeKey: string): Promise<StoreSubscription> {
    const purchase = SubscriptionPurchaseSchema.parse(
      await this.request('GET', `subscriptionsv2/tokens/${storeKey}`),
    );
    // A deferred plan change lists two items. The current one expires last.
    const [item] = purchase.lineItems.toSorted(
      (first, second) => Number(second.expiryTime ?? 0) - Number(first.expiryTime ?? 0),
    );
    if (!item) throw createInvalidReceiptError('the subscription has no line item');

    const status = SUBSCRIPTION_STATUSES[purchase.subscriptionState] ?? 'expired';
    return {
      kind: 'subscription',
      store: 'google',
      storeKey,
      orderId: item.latestSuccessfulOrderId ?? null,
      accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      productId: item.productId,
      status,
      periodEnd: item.expiryTime ?? null,
      willRenew: purchase.lineItems.some((line) => line.autoRenewingPlan?.autoRenewEnabled),
      replacedStoreKey: purchase.linkedPurchaseToken ?? null,
      needsAcknowledgement:
        status === 'paid' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
  }

  /** A one-off is consumed, which also acknowledges it and lets the user buy it again. */
  async acknowledge({ kind, productId, storeKey }: StorePurchase): Promise<void> {
    const path =
      kind === 'subscription'
        ? `subscriptions/${productId}/tokens/${storeKey}:acknowledge`
        : `products/${productId}/tokens/${storeKey}:consume`;
    await this.request('POST', path);
  }

  /** Refunds and chargebacks of the last 30 days. `type=1` includes subscriptions. */
  async *listVoidedPurchases(): AsyncGenerator<z.infer<typeof VoidedPurchaseSchema>> {
    let token: string | undefined;
    do {
      const query = new URLSearchParams({ type: '1', ...(token && { token }) });
      const page = VoidedPageSchema.parse(await this.request('GET', `voidedpurchases?${query}`));
      yield* page.voidedPurchases;
      token = page.tokenPagination?.nextPageToken;
    } while (token);
  }

  private async request(method: 'GET' | 'POST', path: string): Promise<unknown> {
    const { urls, packageName } = this.settings;
    const url = `${urls.play}/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
    const { status, body } = await requestProvider('storeUnavailable', url, {
      method,
      headers: { Authorization: `Bearer ${await this.getAccessToken()}` },
    });
    if (status === 200 || status === 204) return body;
    throw UNKNOWN_TOKEN_STATUSES.includes(status)
      ? createInvalidReceiptError('Google Play has no such purchase')
      : createUnavailableError('storeUnavailable', url, status);
  }

  private async getAccessToken(): Promise<string> {
    if (Date.now() < this.accessToken.expiresAtMs - MINUTE_MS) return this.accessToken.value;

    const { urls, serviceAccount } = this.settings;
    const assertion = await new SignJWT({
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.email)
      .setAudience(urls.token)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(serviceAccount.privateKey);
    const { status, body } = await requestProvider('storeUnavailable', urls.token, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    if (status !== 200) throw createUnavailableError('storeUnavailable', urls.token, status);

    const { access_token: value, expires_in: lifetimeSeconds } = AccessTokenSchema.parse(body);
    this.accessToken = { value, expiresAtMs: Date.now() + lifetimeSeconds * 1000 };
    return value;
  }
}
