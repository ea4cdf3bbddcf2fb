import { createInterval, createTask, parseInstant } from '@test/factories';

import { createRecurrencePatch, getInitialRule, updateRule } from './editRecurrence';
import { buildNextInstance } from './series';

const NOW = parseInstant('2027-01-11T10:00');

function saveRule(task, patch = {}) {
  const rule = updateRule(getInitialRule(task, '2027-01-11'), patch);
  return { ...task, ...createRecurrencePatch(task, rule) };
}

test('a dateless task becomes due on the first occurrence and is deferred until then', () => {
  expect(saveRule(createTask(), { weekdays: [4] })).toMatchObject({
    due: '2027-01-14',
    deferUntil: '2027-01-14',
  });
});

test('a task that is due on the first occurrence stays available', () => {
  const task = saveRule(createTask({ due: '2027-01-20' }), { frequency: 'monthly' });

  expect([task.due, task.deferUntil]).toEqual(['2027-01-20', undefined]);
});

test('a start time gives the task a slot as long as its estimate', () => {
  const task = saveRule(createTask({ due: '2027-01-12', estimateMin: 45 }), { startTime: '07:00' });

  expect(task).toMatchObject(createInterval('07:00', '07:45', '2027-01-12'));
});

test('the days between the slot and the due date repeat', () => {
  const task = saveRule(
    createTask({ due: '2027-01-15', ...createInterval('14:00', '15:00', '2027-01-12') }),
  );

  expect(buildNextInstance(task, NOW)).toMatchObject({
    due: '2027-01-22',
    ...createInterval('14:00', '15:00', '2027-01-19'),
  });
});

test('editing the February instance keeps a series on the 30th', () => {
  const januaryTask = saveRule(createTask({ due: '2027-01-30' }), { frequency: 'monthly' });

  const februaryTask = saveRule(buildNextInstance(januaryTask, NOW), { startTime: '09:00' });

  expect(buildNextInstance(februaryTask, NOW).due).toBe('2027-03-30');
});

test('a rule that is no longer weekly loses its weekdays', () => {
  const weeklyTask = saveRule(createTask(), { weekdays: [1, 4] });

  expect(saveRule(weeklyTask, { frequency: 'daily' }).recurrence.weekdays).toBeUndefined();
});

test('editing a rule while its instance is planned early does not move later due dates', () => {
  const task = saveRule(createTask({ due: '2027-02-01' }), { frequency: 'monthly' });
  const plannedTask = { ...task, ...createInterval('14:00', '15:00', '2027-01-28') };

  expect(buildNextInstance(saveRule(plannedTask, { interval: 2 }), NOW).due).toBe('2027-04-01');
});
