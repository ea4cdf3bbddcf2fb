import initSqlJs from 'sql.js';

import { devOptionsSchema, type DevOptions } from '@dev/devOptions';
import { createFakeServices } from '@dev/Fakes/createFakeServices';
import { createSqlJsDatabase } from '@dev/Fakes/createSqlJsDatabase';
import { silentHaptics } from '@dev/Fakes/silentHaptics';
import { seedRecords, type SeedRecords } from '@dev/Scenarios/recordFactories';
import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import type { Settings } from '@Domain/Settings/settings';
import type { LocalePreferences } from '@Domain/Time/dateFormatter';
import type { InkCanvas } from '@Services/InkCanvas/InkCanvas';
import type { KeyListener } from '@Services/KeyListener/KeyListener';
import { createStoreRuntime } from '@Store/storeRuntime';

import { FakeFiles } from './FakeFiles';
import { FakeSystem } from './FakeSystem';
import { MemoryKeyValueStore } from './MemoryKeyValueStore';

export interface TestOptions extends Partial<DevOptions> {
  records?: SeedRecords;
  events?: CalendarEvent[];
  settings?: Partial<Settings>;
  locale?: LocalePreferences;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Wednesday morning. */
const DEFAULT_OPTIONS = { now: '2027-03-10T08:50', scenario: 'empty', eventFixture: 'none' };

/** Creates one simulated device with real SQLite. It imports nothing from React Native. */
export async function createTestServices({
  records = {},
  events = [],
  settings = {},
  locale,
  ...devOptions
}: TestOptions = {}) {
  const options = devOptionsSchema.parse({ ...DEFAULT_OPTIONS, ...devOptions });
  const sqlJs = await initSqlJs();
  const database = createSqlJsDatabase(new sqlJs.Database());
  const keyValueStore = new MemoryKeyValueStore();
  const services = {
    ...createFakeServices(options, keyValueStore),
    databaseFile: { openConnection: () => database, shareFile: async () => undefined },
    keyValueStore,
    haptics: { ...silentHaptics },
    files: new FakeFiles(),
    system: new FakeSystem(),
    InkCanvas: (() => null) as InkCanvas,
    KeyListener: (() => null) as KeyListener,
    // `startApp` replaces the views.
    StyledTextInput: () => null,
    TimePicker: () => null,
  };
  services.deviceCalendar.fixtureEvents.push(...events);
  if (locale) services.system.locale = locale;

  const runtime = createStoreRuntime(services);
  seedRecords(runtime, records);
  runtime.settingsStore.updateState(settings);
  if (options.scenario !== 'first-launch')
    runtime.onboardingStore.updateState({ step: 'complete' });
  return services;
}

/** Creates a runtime without background tasks, for tests of `Store/` and `Database/`. */
export async function createTestRuntime(options?: TestOptions) {
  const services = await createTestServices(options);
  return { ...createStoreRuntime(services), services };
}
