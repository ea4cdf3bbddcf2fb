import { buildDayAgendas } from '@Domain/Agenda/dayAgenda';
import { settingsSchema } from '@Domain/Settings/settings';
import { createEvent, createInterval, createTask, indexById, parseInstant } from '@test/factories';

import { findDeadlineWarning, getDeadlineRange } from './deadlineWarning';

/** At Wednesday 18:00, 3 hours remain today, and each later day has 13. */
function findWarning(taskFields, events = []) {
  const tasks = indexById(taskFields.map((fields) => createTask({ status: 'next', ...fields })));
  const agendas = buildDayAgendas(getDeadlineRange('2027-03-10'), {
    tasks,
    events,
    classEntries: new Map(),
  });
  return findDeadlineWarning(
    tasks,
    agendas,
    parseInstant('2027-03-10T18:00'),
    settingsSchema.parse({}),
  );
}

test('sums the estimates and the free time up to the due date', () => {
  const conference = createEvent({
    title: 'Conference',
    ...createInterval('08:00', '19:00', '2027-03-11'),
  });

  const warning = findWarning(
    [
      { title: 'Slides', due: '2027-03-10', estimateMin: 120 },
      { title: 'Report', due: '2027-03-11', estimateMin: 420 },
      { title: 'Essay', due: '2027-03-12', estimateMin: 60 },
    ],
    [conference],
  );

  expect(warning).toMatchObject({
    date: '2027-03-11',
    requiredMin: 540,
    freeMin: 300,
    tasks: [{ title: 'Slides' }, { title: 'Report' }],
  });
});

test('an overdue task without an estimate counts with the default', () => {
  const warning = findWarning([{ due: '2027-03-01' }, { due: '2027-03-10', estimateMin: 180 }]);

  expect(warning).toMatchObject({ date: '2027-03-10', requiredMin: 210, freeMin: 180 });
});

test('a task that is scheduled after its due date still counts', () => {
  const warning = findWarning([
    { due: '2027-03-10', ...createInterval('09:00', '13:00', '2027-03-12') },
  ]);

  expect(warning).toMatchObject({ date: '2027-03-10', requiredMin: 240 });
});

test.each([
  ['work that fits exactly', { due: '2027-03-10', estimateMin: 180 }],
  ['a task that is scheduled in time', { due: '2027-03-10', ...createInterval('18:00', '21:00') }],
  ['a delegated task', { due: '2027-03-10', estimateMin: 600, status: 'waiting' }],
  ['a task due in more than a week', { due: '2027-03-18', estimateMin: 60_000 }],
])('does not warn about %s', (_description, fields) => {
  expect(findWarning([fields])).toBeUndefined();
});
