import { createAppRuntime } from '@Background/appRuntime';
import { createFocusSession } from '@dev/Scenarios/routineFactories';
import { pauseSession, updateActiveSession } from '@Domain/Focus/focusCommands';
import { toClockTime } from '@Domain/Time/instant';
import { runCommand } from '@Store/runCommand';
import { createTestServices } from '@test/createTestServices';
import { parseInstant } from '@test/factories';

const START_TIME = '2027-01-11T10:00';
const session = createFocusSession({ startedAt: parseInstant(START_TIME), cyclesPlanned: 2 });

let runtime;

async function listFocusNotifications() {
  await runtime.flushBackgroundTasks();
  const { notifier } = runtime.services;
  const notifications = [...(await notifier.listDelivered()), ...(await notifier.listPending())];
  return notifications.filter(({ target }) => target.name === 'Focus');
}

beforeEach(async () => {
  runtime = createAppRuntime(
    await createTestServices({ now: START_TIME, records: { focusSession: [session] } }),
  );
  await runtime.flushBackgroundTasks();
});
afterEach(() => runtime.stopBackgroundTasks());

test('a 25/5 x2 session from 10:00 notifies at 10:25, 10:30 and 10:55', async () => {
  const boundaries = (await listFocusNotifications()).filter(
    ({ kind }) => kind === 'focusBoundary',
  );

  expect(boundaries.map(({ triggerAt }) => toClockTime(triggerAt))).toEqual([
    '10:25',
    '10:30',
    '10:55',
  ]);
});

test('pausing cancels the boundary notifications and the countdowns', async () => {
  runCommand(runtime, (_records, { now }) => updateActiveSession([session], pauseSession, now));

  expect(await listFocusNotifications()).toEqual([]);
});
