import { EventEmitter } from 'eventemitter3';

import type {
  BillingModule,
  PurchaseOutcome,
  StoreProduct,
  StorePurchase,
} from '@Services/Billing/BillingModule';

import type { DevOptions } from '../devOptions';

export const FAKE_PRODUCT_IDS = { yearly: 'dev.pro.yearly', monthly: 'dev.pro.monthly' };

const PRODUCTS: StoreProduct[] = [
  { productId: FAKE_PRODUCT_IDS.monthly, displayPrice: '$2.99', price: 2.99 },
  { productId: FAKE_PRODUCT_IDS.yearly, displayPrice: '$23.99', price: 23.99 },
];

/** Stands in for StoreKit and Play Billing. */
export class FakeBillingModule implements BillingModule {
  purchases: StorePurchase[] = [];
  /** Purchases that the device lists only after a restore. */
  restorablePurchases: StorePurchase[] = [];
  private readonly events = new EventEmitter();

  constructor(public response: DevOptions['storeResponse']) {}

  /** Simulates a change outside the app, such as an approval, a refund or an expiry. */
  publishPurchases(purchases: StorePurchase[]): void {
    this.purchases = purchases;
    this.events.emit('onPurchasesChange');
  }

  async listProducts(productIds: string[]): Promise<StoreProduct[]> {
    await this.connect();
    return PRODUCTS.filter((product) => productIds.includes(product.productId));
  }

  async listPurchases(): Promise<StorePurchase[]> {
    await this.connect();
    return this.purchases;
  }

  async purchaseProduct(productId: string): Promise<PurchaseOutcome> {
    await this.connect();
    switch (this.response) {
      case 'purchased':
      case 'pending':
        this.publishPurchases([{ productId, isPending: this.response === 'pending' }]);
        return this.response;
      case 'canceled':
        return this.response;
      case 'hang':
        return new Promise(() => undefined);
      default:
        throw new Error(`Purchase of productId ${productId} failed`);
    }
  }

  async restorePurchases(): Promise<StorePurchase[]> {
    await this.connect();
    this.purchases = [...this.purchases, ...this.restorablePurchases.splice(0)];
    return this.purchases;
  }

  openSubscriptionSettings(): Promise<void> {
    return this.connect();
  }

  addListener(eventName: 'onPurchasesChange', listener: () => void): { remove(): void } {
    this.events.on(eventName, listener);
    return { remove: () => void this.events.off(eventName, listener) };
  }

  private async connect(): Promise<void> {
    if (this.response === 'unavailable') throw new Error('The store is unavailable');
    if (this.response === 'unresponsive') await new Promise(() => undefined);
  }
}
