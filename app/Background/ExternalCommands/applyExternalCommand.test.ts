import { reopenTask } from '@Domain/Tasks/taskCommands';
import { getTask } from '@Store/getTask';
import { runCommand } from '@Store/runCommand';
import { createStoreRuntime } from '@Store/storeRuntime';
import { createTestRuntime } from '@test/createTestServices';
import { createTask, parseInstant } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';

import { applyExternalCommand } from './applyExternalCommand';

const COMMAND = {
  id: 'command',
  type: 'completeTask',
  createdAt: parseInstant('2027-03-01T20:00'),
  payload: { taskId: 'task' },
};

function createRuntime() {
  return createTestRuntime({
    now: '2027-03-10T08:50',
    records: { task: [createTask({ id: 'task' })] },
  });
}

test('applies a command as of its creation time', async () => {
  const runtime = await createRuntime();

  expect(applyExternalCommand(runtime, COMMAND)).toBe('applied');
  expect(getTask(runtime, 'task')).toMatchObject({
    status: 'done',
    completedAt: COMMAND.createdAt,
  });
});

test('ignores a repeated id after a restart', async () => {
  const runtime = await createRuntime();
  applyExternalCommand(runtime, COMMAND);
  runCommand(runtime, (_records, { now }) => reopenTask(getTask(runtime, 'task'), now));
  const restartedRuntime = createStoreRuntime(runtime.services);

  expect(applyExternalCommand(restartedRuntime, COMMAND)).toBe('duplicate');
  expect(getTask(restartedRuntime, 'task').status).toBe('inbox');
});

test('a command whose write failed can be applied later', async () => {
  const runtime = await createRuntime();
  failNextWrite(runtime);

  expect(() => applyExternalCommand(runtime, COMMAND)).toThrow('disk is full');
  expect(applyExternalCommand(runtime, COMMAND)).toBe('applied');
});

test('a command for a missing task changes no record', async () => {
  const runtime = await createRuntime();

  expect(applyExternalCommand(runtime, { ...COMMAND, payload: { taskId: 'missing' } })).toBe(
    'applied',
  );
  expect(runtime.recordStore.getState().revisions).toEqual({});
});

test.each([
  null,
  'completeTask',
  { ...COMMAND, id: '' },
  { ...COMMAND, type: 'unknownType' },
  { ...COMMAND, createdAt: '2027-03-10' },
  { ...COMMAND, payload: {} },
  { ...COMMAND, type: 'openScreen', payload: { name: 'UnknownScreen' } },
])('rejects %j', async (input) => {
  expect(applyExternalCommand(await createRuntime(), input)).toBe('invalid');
});

test.each([
  ['08:49:30', [[{ name: 'WeeklyReview' }]]],
  ['08:48:30', []],
])('at 08:50, an openScreen command from %s navigates with %j', async (time, expectedCalls) => {
  const runtime = await createRuntime();
  const navigate = jest.fn();
  runtime.events.on('navigate', navigate);

  applyExternalCommand(runtime, {
    id: 'command',
    type: 'openScreen',
    createdAt: parseInstant(`2027-03-10T${time}`),
    payload: { name: 'WeeklyReview' },
  });

  expect(navigate.mock.calls).toEqual(expectedCalls);
});
