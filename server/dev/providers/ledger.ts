import { randomInt } from 'node:crypto';

import { findProduct, type StoreName } from '../../src/billing/products.js';
import { DAY_MS } from '../../src/time.js';

const PERIOD_MS = 30 * DAY_MS;
const GRACE_PERIOD_MS = 7 * DAY_MS;

export const PURCHASE_EVENTS = [
  'pay',
  'decline',
  'renew',
  'cancelRenewal',
  'enterGracePeriod',
  'expire',
  'refund',
] as const;
export type PurchaseEvent = (typeof PURCHASE_EVENTS)[number];

export interface PurchaseOrder {
  store: StoreName;
  productId: string;
  accountToken?: string;
  state?: 'paid' | 'pending';
  /** The subscription that this one replaces. */
  replacedId?: string;
  environment?: 'Production' | 'Sandbox';
}

export interface MockPurchase extends Omit<PurchaseOrder, 'state'> {
  /** Apple's originalTransactionId and Google's purchase token. */
  id: string;
  orderId: string;
  isSubscription: boolean;
  state: 'paid' | 'pending' | 'declined' | 'gracePeriod' | 'expired' | 'refunded';
  expiresAtMs: number;
  willRenew: boolean;
  isAcknowledged: boolean;
}

function createNumericId(): string {
  return `2000${randomInt(1e11, 1e12)}`;
}

function getEventChanges(purchase: MockPurchase, event: PurchaseEvent): Partial<MockPurchase> {
  switch (event) {
    case 'pay':
      return { state: 'paid' };
    case 'decline':
      return { state: 'declined' };
    case 'renew':
      return {
        state: 'paid',
        orderId: createNumericId(),
        expiresAtMs: Math.max(purchase.expiresAtMs, Date.now()) + PERIOD_MS,
      };
    case 'cancelRenewal':
      return { willRenew: false };
    case 'enterGracePeriod':
      return { state: 'gracePeriod', expiresAtMs: Date.now() };
    case 'expire':
      return { state: 'expired', willRenew: false, expiresAtMs: Date.now() };
    case 'refund':
      return { state: 'refunded', willRenew: false };
  }
}

export function getGracePeriodEndMs({ expiresAtMs }: MockPurchase): number {
  return expiresAtMs + GRACE_PERIOD_MS;
}

/** The purchases of both mock stores, in memory. */
export class PurchaseLedger {
  private readonly purchases = new Map<string, MockPurchase>();

  create(order: PurchaseOrder): MockPurchase {
    // A plan change keeps its originalTransactionId at Apple, and gets a new token at Google.
    const orderId = createNumericId();
    const keepsId = order.store === 'apple' && order.state !== 'pending';
    const id = (keepsId && order.replacedId) || orderId;
    const purchase: MockPurchase = {
      ...order,
      id,
      orderId,
      isSubscription: findProduct(order.productId)?.kind === 'subscription',
      state: order.state ?? 'paid',
      expiresAtMs: Date.now() + PERIOD_MS,
      willRenew: true,
      isAcknowledged: false,
    };
    this.purchases.set(id, purchase);
    return purchase;
  }

  applyEvent(purchase: MockPurchase, event: PurchaseEvent): void {
    Object.assign(purchase, getEventChanges(purchase, event));
  }

  find(id: string): MockPurchase | undefined {
    return this.purchases.get(id);
  }

  list(): MockPurchase[] {
    return [...this.purchases.values()];
  }
}
