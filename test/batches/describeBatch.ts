import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { listBatchMembers } from './batchMembers';

async function restoreRealTimers() {
  // Pending promise chains finish first, so that their timers are discarded with the fake clock.
  await setImmediate();
  jest.useRealTimers();
}

export function describeBatch(batchPath: string) {
  for (const testPath of listBatchMembers(batchPath)) {
    describe(path.relative(process.cwd(), testPath), () => {
      jest.requireActual(testPath);
      afterAll(restoreRealTimers);
    });
  }
}
