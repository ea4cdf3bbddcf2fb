import { describeRoutineDay, describeTodayProgress } from './describeRoutine';

test('a duration just below its target does not read as reached', () => {
  const day = { status: 'pending', value: 19.9, target: 20 };

  expect(describeRoutineDay({ type: 'duration' }, day)).toBe('19 of 20 min');
});

test.each([
  ['pending', 'pending', '0 of 2 done'],
  ['success', 'pending', 'All on track'],
  ['success', 'failure', '1 of 2 done'],
  ['success', 'notDue', 'All done'],
  ['skipped', 'notDue', 'Nothing due'],
])('a %s yes/no routine and a %s avoid routine read "%s"', (status, avoidStatus, expected) => {
  const summaries = [
    { routine: { type: 'yesno' }, currentDay: { status } },
    { routine: { type: 'avoid' }, currentDay: { status: avoidStatus } },
  ];

  expect(describeTodayProgress(summaries)).toBe(expected);
});
