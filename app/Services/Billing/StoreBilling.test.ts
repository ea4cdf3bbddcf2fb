import { FAKE_PRODUCT_IDS, FakeBillingModule } from '@dev/Fakes/FakeBillingModule';
import { deviceClock } from '@Services/Clock/deviceClock';
import { failKeyValueWrites } from '@test/faults/injectFaults';
import { MemoryKeyValueStore } from '@test/MemoryKeyValueStore';

import { StoreBilling } from './StoreBilling';

const YEARLY_PURCHASE = { productId: FAKE_PRODUCT_IDS.yearly, isPending: false };

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-10T12:00Z') }));

function createBilling({
  keyValueStore = new MemoryKeyValueStore(),
  productIds = FAKE_PRODUCT_IDS,
} = {}) {
  const store = new FakeBillingModule('purchased');
  return {
    store,
    keyValueStore,
    billing: new StoreBilling({ productIds }, store, keyValueStore, deviceClock),
  };
}

function createBillingAfterTrial() {
  const setup = createBilling();
  setup.billing.backdateTrial(Date.parse('2025-01-01'));
  return setup;
}

test('the trial starts on the first read, and a restart does not extend it', () => {
  const { billing, keyValueStore } = createBilling();
  jest.setSystemTime(Date.parse('2027-04-01T12:00Z'));
  billing.getEntitlement();
  jest.setSystemTime(Date.parse('2027-09-01T12:00Z'));

  expect(createBilling({ keyValueStore }).billing.getEntitlement()).toMatchObject({
    isPro: true,
    source: 'trial',
    trialEnds: Date.parse('2028-04-01T12:00Z'),
  });
});

test('a purchase unlocks Pro and survives a restart without the store', async () => {
  const { billing, keyValueStore } = createBillingAfterTrial();

  await billing.purchase('monthly');

  expect(createBilling({ keyValueStore }).billing.getEntitlement()).toMatchObject({
    isPro: true,
    source: 'paid',
    activePlan: 'monthly',
  });
});

test.each(['pending', 'canceled'])('a %s purchase grants nothing', async (response) => {
  const { billing, store } = createBillingAfterTrial();
  store.response = response;

  expect(await billing.purchase('yearly')).toMatchObject({ outcome: response, isPro: false });
  expect(await billing.refreshEntitlement()).toMatchObject({ isPro: false });
});

test.each(['refreshEntitlement', 'restore', 'purchase'])(
  'a failed %s keeps the last known entitlement',
  async (method) => {
    const { billing, store } = createBillingAfterTrial();
    await billing.purchase('yearly');
    store.response = 'unavailable';

    await expect(billing[method]('monthly')).rejects.toThrow('unavailable');

    expect(billing.getEntitlement()).toMatchObject({ isPro: true, activePlan: 'yearly' });
  },
);

test('a successful empty result is a lapse', async () => {
  const { billing, store } = createBillingAfterTrial();
  await billing.purchase('yearly');
  store.purchases = [];

  expect(await billing.refreshEntitlement()).toMatchObject({
    isPro: false,
    source: 'none',
    hasEverSubscribed: true,
  });
});

test('a subscription that ends during the free year returns to the trial', async () => {
  const { billing, store } = createBilling();
  await billing.purchase('monthly');
  store.purchases = [];

  expect(await billing.refreshEntitlement()).toMatchObject({ isPro: true, source: 'trial' });
});

test('a slow query from before a purchase does not undo it', async () => {
  const { billing, store } = createBillingAfterTrial();
  let resolveQuery;
  jest
    .spyOn(store, 'listPurchases')
    .mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)));
  const slowRefresh = billing.refreshEntitlement();
  await billing.purchase('yearly');

  resolveQuery([]);

  expect(await slowRefresh).toMatchObject({ isPro: true });
});

test('a purchase made outside the app reaches onChange', async () => {
  const { billing, store } = createBillingAfterTrial();
  const change = new Promise((resolve) => billing.onChange(resolve));

  store.publishPurchases([YEARLY_PURCHASE]);

  expect(await change).toMatchObject({ source: 'paid' });
});

test('a purchase of an unknown product grants nothing', async () => {
  const { billing, store } = createBillingAfterTrial();
  store.purchases = [{ ...YEARLY_PURCHASE, productId: 'other' }];

  expect(await billing.refreshEntitlement()).toMatchObject({ isPro: false });
});

test('only configured plans are offered', async () => {
  const { billing } = createBilling({ productIds: { monthly: FAKE_PRODUCT_IDS.monthly } });

  expect(await billing.listOffers()).toMatchObject([{ plan: 'monthly', displayPrice: '$2.99' }]);
});

test('listing offers fails without product ids', async () => {
  await expect(createBilling({ productIds: {} }).billing.listOffers()).rejects.toThrow(
    'No store product',
  );
});

test('a purchase applies although it cannot be stored', async () => {
  const { billing, keyValueStore } = createBillingAfterTrial();
  failKeyValueWrites({ keyValueStore });

  expect(await billing.purchase('yearly')).toMatchObject({ outcome: 'purchased', source: 'paid' });
});

test('a corrupt stored value is replaced by the answer of the store', async () => {
  const { billing, store, keyValueStore } = createBilling();
  keyValueStore.set('billingFacts', '{"trialStar');
  store.purchases = [YEARLY_PURCHASE];

  expect(await billing.refreshEntitlement()).toMatchObject({ source: 'paid' });
});
