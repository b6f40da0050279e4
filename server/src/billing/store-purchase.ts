import { ApiError } from '../http/errors.js';
import type { Product, PurchaseStatus, StoreName } from './products.js';

interface StorePurchaseBase {
  store: StoreName;
  /** Apple's transactionId (originalTransactionId for a subscription) or Google's purchaseToken. */
  storeKey: string;
  /** Changes with each payment. */
  orderId: string | null;
  /** What the app gave to the store: the user's id, or a one-off purchase's accountToken. */
  accountToken: string | null;
  productId: string;
  /** Google refunds a purchase that is not acknowledged within three days. */
  needsAcknowledgement: boolean;
}

export interface StoreOneOff extends StorePurchaseBase {
  kind: 'oneOff';
  status: Exclude<PurchaseStatus, 'expired'>;
}

export interface StoreSubscription extends StorePurchaseBase {
  kind: 'subscription';
  status: PurchaseStatus;
  /** Includes a grace period. */
  periodEnd: Date | null;
  willRenew: boolean;
  replacedStoreKey: string | null;
}

/** The current state of a purchase, as its store reports it. */
export type StorePurchase = StoreOneOff | StoreSubscription;

/** The part that both stores share. Each method throws receiptInvalid or storeUnavailable. */
export interface StoreClient {
  fetchReceipt(receipt: string, product: Product): Promise<StorePurchase>;
  fetchSubscription(storeKey: string): Promise<StoreSubscription>;
}

export function createInvalidReceiptError(reason: string): ApiError {
  return new ApiError('receiptInvalid', `The receipt is invalid: ${reason}.`);
}

export function createOwnershipError(): ApiError {
  return new ApiError('receiptOwnedByAnotherAccount', 'Another account owns this purchase.');
}
