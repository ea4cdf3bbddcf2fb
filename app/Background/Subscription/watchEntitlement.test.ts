import { readOpenRecords } from '@Database/recordQueries';
import { commitChanges } from '@Store/commitChanges';
import { createTestServices } from '@test/createTestServices';
import { parseInstant } from '@test/factories';

import { createAppRuntime } from '../appRuntime';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));

async function startDevice(options) {
  return createAppRuntime(await createTestServices(options));
}

function copyTrialRecords(source, destination) {
  const changes = readOpenRecords(source.database, 'trial').map((record) => ({
    type: 'trial',
    record,
  }));
  commitChanges(destination, changes, 'remote');
}

test('Pro ends when the trial runs out while the app is open', async () => {
  const { services, entitlementStore } = await startDevice({ now: '2027-06-10T08:50' });
  services.clock.setNow(parseInstant('2028-06-10T08:49'));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(entitlementStore.getState().isPro).toBe(false);
});

test('a lapse is noticed on returning to the app', async () => {
  const { services, entitlementStore } = await startDevice({ entitlement: 'paid' });
  await jest.advanceTimersByTimeAsync(0);
  services.billing.store.purchases = [];

  services.system.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(entitlementStore.getState().isPro).toBe(false);
});

test.each(['unavailable', 'unresponsive'])(
  'a subscriber keeps Pro when the store is %s',
  async (storeResponse) => {
    const { entitlementStore } = await startDevice({ entitlement: 'paid', storeResponse });

    await jest.advanceTimersByTimeAsync(120_000);

    expect(entitlementStore.getState().source).toBe('paid');
  },
);

test('two synced devices share the earlier trial', async () => {
  const phone = await startDevice({ now: '2027-06-10T08:50' });
  const tablet = await startDevice({ now: '2027-08-01T12:00' });

  copyTrialRecords(tablet, phone);
  copyTrialRecords(phone, tablet);

  expect(phone.entitlementStore.getState().trialEnds).toBe(parseInstant('2028-06-10T08:50'));
  expect(tablet.entitlementStore.getState().trialEnds).toBe(parseInstant('2028-06-10T08:50'));
});
