export interface StoreProduct {
  id: string;
  /** In the store's own currency and format. */
  displayPrice: string;
}

export interface StorePurchase {
  id: string;
  productId: string;
  receipt: string;
}

export interface PurchaseRequest {
  productId: string;
  isSubscription: boolean;
  /** From the server; it ties the receipt to an account or to one pending purchase. */
  accountToken: string;
}

/** 'completed' means that there is a receipt. Only the server can say that it is paid. */
export type PurchaseOutcome =
  { status: 'completed'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' };

/** The app store's billing. A failure at the store rejects the call. */
export interface Billing {
  store: 'apple' | 'google';
  getProducts(subscriptionIds: string[], oneOffIds: string[]): Promise<StoreProduct[]>;
  purchase(request: PurchaseRequest): Promise<PurchaseOutcome>;
  /** May ask for the store's password, so only the Restore button calls it. */
  restore(): Promise<StorePurchase[]>;
  listUnfinished(): Promise<StorePurchase[]>;
  /** Call it only after the server has recorded the purchase. */
  finish(purchaseId: string): Promise<void>;
  addListener(event: 'purchasesChanged', listener: () => void): { remove(): void };
}
