import { createTask } from '@test/factories';

import { checkRecordChanges } from './checkRecordChanges';

function checkTask(fields) {
  checkRecordChanges([{ type: 'task', record: createTask(fields) }]);
}

test('accepts a task with a cleared field', () => {
  expect(() => checkTask({ due: undefined })).not.toThrow();
});

test.each([{ start: -1 }, { estimateMin: 0 }, { due: '10000-01-01' }])(
  'refuses a task with %j',
  (fields) => {
    expect(() => checkTask(fields)).toThrow('out of range');
  },
);
