import { createAgenda, createEvent, createInterval, createTask } from '@test/factories';

import { listOverlapKeys, omitAcceptedOverlaps } from './acceptedOverlaps';

const TASK = { ...createTask({ status: 'next' }), ...createInterval('13:00', '14:00') };
const EVENT = createEvent({ title: 'Train', ...createInterval('12:30', '15:00') });
const ACCEPTED_KEYS = listOverlapKeys(TASK, createAgenda({ tasks: [TASK], events: [EVENT] }));

function selectUnaccepted(task, events) {
  return omitAcceptedOverlaps([task], createAgenda({ tasks: [task], events }), ACCEPTED_KEYS);
}

test('omits a task whose overlap was accepted', () => {
  expect(selectUnaccepted(TASK, [EVENT])).toEqual([]);
});

test('keeps a task that has moved since', () => {
  const movedTask = { ...TASK, ...createInterval('13:30', '14:30') };

  expect(selectUnaccepted(movedTask, [EVENT])).toEqual([movedTask]);
});

test('keeps a task that a second event now overlaps', () => {
  const secondEvent = createEvent({ title: 'Call', ...createInterval('13:15', '13:45') });

  expect(selectUnaccepted(TASK, [EVENT, secondEvent])).toEqual([TASK]);
});
