export interface StoreProduct {
  productId: string;
  displayPrice: string;
  price: number;
}

export interface StorePurchase {
  productId: string;
  /** The payment is incomplete. Only Google Play lists such purchases. */
  isPending: boolean;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'canceled';

/** The functions of `modules/daybraid-billing`. They report facts and decide no entitlement. */
export interface BillingModule {
  /** Omits ids that the store does not know. */
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Returns the subscriptions that have neither expired nor been refunded. */
  listPurchases(): Promise<StorePurchase[]>;
  purchaseProduct(productId: string): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<StorePurchase[]>;
  openSubscriptionSettings(): Promise<void>;
  addListener(eventName: 'onPurchasesChange', listener: () => void): { remove(): void };
}
