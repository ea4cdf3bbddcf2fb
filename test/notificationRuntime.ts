import { createAppRuntime } from '@Background/appRuntime';
import { updateTask } from '@Domain/Tasks/taskCommands';
import { runCommand } from '@Store/runCommand';

import { createTestServices } from './createTestServices';
import { createInterval, createTask } from './factories';

export const TASK = createTask({
  id: 'vet',
  title: 'Call vet',
  reminderOffsetMin: 0,
  ...createInterval('11:00', '11:30'),
});

/** Starts on Wednesday 10 March at 08:50 unless `options` has `now`. */
export async function startRuntime(options = {}) {
  const runtime = createAppRuntime(
    await createTestServices({ records: { task: [TASK] }, ...options }),
  );
  await runtime.flushBackgroundTasks();
  return runtime;
}

export function restartRuntime(runtime) {
  runtime.stopBackgroundTasks();
  return createAppRuntime(runtime.services);
}

export async function listPending(runtime, kind) {
  await runtime.flushBackgroundTasks();
  return (await runtime.services.notifier.listPending()).filter(
    (notification) => notification.kind === kind,
  );
}

export function editTask(runtime, patch) {
  runCommand(runtime, () => updateTask(TASK, patch));
}
