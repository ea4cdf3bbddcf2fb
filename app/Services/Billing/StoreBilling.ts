import { EventEmitter } from 'eventemitter3';

import {
  billingFactsSchema,
  PLANS,
  resolveEntitlement,
  type BillingFacts,
  type Entitlement,
  type Plan,
} from '@Domain/Subscription/entitlement';
import type { Offer } from '@Domain/Subscription/offer';
import type { Instant } from '@Domain/Time/instant';
import type { Clock } from '@Services/Clock/Clock';
import { readJsonValue, tryWriteJsonValue } from '@Services/KeyValueStore/jsonValues';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

import type { Billing, BillingConfig } from './Billing';
import type { BillingModule, PurchaseOutcome, StorePurchase } from './BillingModule';

const STORAGE_KEY = 'billingFacts';

/** Decides the entitlement from the store's purchases and the app's own trial timer. */
export class StoreBilling implements Billing {
  private readonly events = new EventEmitter<{ change: [Entitlement] }>();
  private facts?: BillingFacts;
  private lastStartedQueryId = 0;
  private lastAppliedQueryId = 0;

  constructor(
    readonly config: BillingConfig,
    private readonly billingModule: BillingModule,
    private readonly keyValueStore: KeyValueStore,
    protected readonly clock: Clock,
  ) {
    billingModule.addListener('onPurchasesChange', () => {
      // After a failure, the refresh on the next foreground finds the change.
      this.refreshEntitlement().catch(() => undefined);
    });
  }

  getEntitlement(): Entitlement {
    return resolveEntitlement(this.readFacts(), this.clock.getNow());
  }

  refreshEntitlement(): Promise<Entitlement> {
    return this.applyPurchases(this.billingModule.listPurchases());
  }

  backdateTrial(startedAt: Instant): void {
    if (startedAt < this.readFacts().trialStartedAt)
      this.updateFacts({ trialStartedAt: startedAt });
  }

  async listOffers(): Promise<Offer[]> {
    const productIds = PLANS.flatMap((plan) => this.config.productIds[plan] ?? []);
    const products = await this.billingModule.listProducts(productIds);
    const offers = this.joinPlans(products);
    if (offers.length === 0) throw new Error(`No store product for productIds [${productIds}]`);
    return offers;
  }

  async purchase(plan: Plan): Promise<Entitlement & { outcome: PurchaseOutcome }> {
    const productId = this.config.productIds[plan];
    if (productId === undefined) throw new RangeError(`productIds has no entry for plan ${plan}`);
    const outcome = await this.billingModule.purchaseProduct(productId);
    if (outcome === 'purchased') {
      this.lastAppliedQueryId = ++this.lastStartedQueryId;
      this.updateFacts({ activePlan: plan, hasEverSubscribed: true, hasPendingPurchase: false });
    }
    return { ...this.getEntitlement(), outcome };
  }

  restore(): Promise<Entitlement> {
    // The password prompt triggers foreground refreshes that are older than its result.
    return this.billingModule
      .restorePurchases()
      .then((purchases) => this.applyPurchases(purchases));
  }

  openSubscriptionSettings(): Promise<void> {
    return this.billingModule.openSubscriptionSettings();
  }

  onChange(listener: (entitlement: Entitlement) => void): () => void {
    this.events.on('change', listener);
    return () => void this.events.off('change', listener);
  }

  protected updateFacts(patch: Partial<BillingFacts>): void {
    this.saveFacts({ ...this.readFacts(), ...patch });
    this.events.emit('change', this.getEntitlement());
  }

  private readFacts(): BillingFacts {
    this.facts ??=
      readJsonValue(this.keyValueStore, STORAGE_KEY, billingFactsSchema) ??
      this.saveFacts(billingFactsSchema.parse({ trialStartedAt: this.clock.getNow() }));
    return this.facts;
  }

  /** A purchase must apply on a full disk too. The store reports it again at the next start. */
  private saveFacts(facts: BillingFacts): BillingFacts {
    this.facts = facts;
    tryWriteJsonValue(this.keyValueStore, STORAGE_KEY, facts);
    return facts;
  }

  /** Ignores a result that is older than the applied one, which could otherwise undo a purchase. */
  private async applyPurchases(
    query: Promise<StorePurchase[]> | StorePurchase[],
  ): Promise<Entitlement> {
    const queryId = ++this.lastStartedQueryId;
    const purchases = this.joinPlans(await query);
    if (queryId > this.lastAppliedQueryId) {
      this.lastAppliedQueryId = queryId;
      const activePlan = purchases.find((purchase) => !purchase.isPending)?.plan;
      this.updateFacts({
        activePlan,
        hasEverSubscribed: activePlan !== undefined || this.readFacts().hasEverSubscribed,
        hasPendingPurchase: purchases.some((purchase) => purchase.isPending),
      });
    }
    return this.getEntitlement();
  }

  /** Returns `items` in plan order, without those whose product is not a configured plan. */
  private joinPlans<Item extends { productId: string }>(items: Item[]): (Item & { plan: Plan })[] {
    return PLANS.flatMap((plan) =>
      items
        .filter((item) => item.productId === this.config.productIds[plan])
        .map((item) => ({ ...item, plan })),
    );
  }
}
