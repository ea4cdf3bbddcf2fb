import { toLocalDate } from '@Domain/Time/instant';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

import type { DevOptions } from '../devOptions';
import { FakeClock } from './FakeClock';
import { FakeDeviceCalendar } from './FakeDeviceCalendar';
import { createFixtureEvents } from '../Scenarios/eventFixtures';

export interface FakeServices {
  clock: FakeClock;
  deviceCalendar: FakeDeviceCalendar;
}

/** Creates the stand-ins that the dev entry, the tests and the benchmarks share. */
export function createFakeServices(options: DevOptions, storage: KeyValueStore): FakeServices {
  const clock = new FakeClock();
  if (options.now) clock.setNow(new Date(options.now).getTime());
  const events = createFixtureEvents(options.eventFixture, toLocalDate(clock.getNow()));
  return {
    clock,
    deviceCalendar: new FakeDeviceCalendar(options.calendarPermission, events, storage),
  };
}
