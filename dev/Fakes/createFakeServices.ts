import { toLocalDate } from '@Domain/Time/instant';
import type { MemoryCommandQueue } from '@Services/CommandQueue/MemoryCommandQueue';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

import type { DevOptions } from '../devOptions';
import { createFakeCommandQueue } from './createFakeCommandQueue';
import { FakeBilling } from './FakeBilling';
import { FakeBillingModule } from './FakeBillingModule';
import { FakeClock } from './FakeClock';
import { FakeDeviceCalendar } from './FakeDeviceCalendar';
import { FakeDeviceReminders } from './FakeDeviceReminders';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifier } from './FakeNotifier';
import { FakeSnapshotPublisher } from './FakeSnapshotPublisher';
import { FakeSyncTransport } from './FakeSyncTransport';
import { createFixtureEvents } from '../Scenarios/eventFixtures';
import { createSampleReminderLists } from '../Scenarios/sampleReminders';

export interface FakeServices {
  clock: FakeClock;
  billing: FakeBilling;
  notifier: FakeNotifier;
  commandQueue: MemoryCommandQueue;
  snapshotPublisher: FakeSnapshotPublisher;
  network: FakeNetwork;
  syncTransport: FakeSyncTransport;
  deviceCalendar: FakeDeviceCalendar;
  deviceReminders: FakeDeviceReminders;
}

/** Creates the stand-ins that the dev entry, the tests and the benchmarks share. */
export function createFakeServices(options: DevOptions, storage: KeyValueStore): FakeServices {
  const network = new FakeNetwork(options.networkState === 'online');
  const clock = new FakeClock();
  if (options.now) clock.setNow(new Date(options.now).getTime());
  const events = createFixtureEvents(options.eventFixture, toLocalDate(clock.getNow()));
  const billing = new FakeBilling(new FakeBillingModule(options.storeResponse), storage, clock);
  billing.setEntitlement(options.entitlement);
  return {
    clock,
    billing,
    notifier: new FakeNotifier(options.notificationPermission, clock),
    commandQueue: createFakeCommandQueue(options, clock),
    snapshotPublisher: new FakeSnapshotPublisher(),
    network,
    syncTransport: new FakeSyncTransport(options.cloudState, network),
    deviceCalendar: new FakeDeviceCalendar(options.calendarPermission, events, storage),
    deviceReminders: new FakeDeviceReminders(
      options.calendarPermission,
      createSampleReminderLists(toLocalDate(clock.getNow())),
    ),
  };
}
