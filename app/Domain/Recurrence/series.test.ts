import { captureTask } from '@Domain/Capture/captureTask';
import { parseCapture } from '@Domain/Capture/parseCapture';
import { selectUpcomingGroups } from '@Domain/Lists/dateGroups';
import { selectAvailableTasks } from '@Domain/Tasks/availability';
import {
  createInterval,
  createProject,
  createTask,
  indexById,
  parseInstant,
  SEED_COMMAND_CONTEXT,
} from '@test/factories';

import { buildNextInstance } from './series';

function createRepeatingTask(frequency, date, fields = {}) {
  const recurrence = {
    frequency,
    interval: 1,
    basis: 'schedule',
    anchorDate: date,
    ...fields.recurrence,
  };
  return createTask({ status: 'next', due: date, ...fields, recurrence });
}

function completeOnDate(task, date) {
  return buildNextInstance(task, parseInstant(`${date}T10:00`));
}

function captureText(text, pickedDue) {
  const now = parseInstant('2027-03-10T08:50');
  const capture = parseCapture(text, {
    now,
    dateOrder: 'dayFirst',
    projectTitles: [],
    defaultEstimateMin: 30,
  });
  const records = { tasks: new Map(), contexts: new Map(), projects: new Map() };
  return captureTask(capture, { flagged: false, pickedDue }, records, SEED_COMMAND_CONTEXT)[0]
    .record;
}

describe('dates', () => {
  test('a daily 08:00 task stays at 08:00 local time after the device changes time zone', () => {
    const startInOtherZone = Date.parse('2027-01-11T08:00-05:00');
    const task = createRepeatingTask('daily', '2027-01-11', {
      start: startInOtherZone,
      end: startInOtherZone + 30 * 60_000,
      recurrence: { startTime: '08:00' },
    });

    expect(completeOnDate(task, '2027-01-11')).toMatchObject({
      due: '2027-01-12',
      ...createInterval('08:00', '08:30', '2027-01-12'),
    });
  });

  test('a daily task advances one date at a time across the start of DST in Auckland', () => {
    const second = completeOnDate(createRepeatingTask('daily', '2027-09-25'), '2027-09-25');
    const third = completeOnDate(second, '2027-09-26');

    expect([second.due, third.due]).toEqual(['2027-09-26', '2027-09-27']);
  });

  test('the defer and due dates advance together across the start of DST in Berlin', () => {
    const task = createRepeatingTask('daily', '2027-03-27', { deferUntil: '2027-03-27' });

    const second = completeOnDate(task, '2027-03-27');

    expect([second, completeOnDate(second, '2027-03-28')]).toMatchObject([
      { due: '2027-03-28', deferUntil: '2027-03-28' },
      { due: '2027-03-29', deferUntil: '2027-03-29' },
    ]);
  });

  test('a monthly task returns to the 30th after February', () => {
    const second = completeOnDate(createRepeatingTask('monthly', '2027-01-30'), '2027-01-11');
    const third = completeOnDate(second, '2027-01-11');

    expect([second.due, third.due]).toEqual(['2027-02-28', '2027-03-30']);
  });

  test('skips missed dates', () => {
    const task = createRepeatingTask('daily', '2027-01-07');

    expect(completeOnDate(task, '2027-01-11').due).toBe('2027-01-12');
  });

  test('counts from the completion date when the basis is completion', () => {
    const task = createRepeatingTask('weekly', '2027-01-04', {
      recurrence: { basis: 'completion' },
    });

    expect(completeOnDate(task, '2027-01-13').due).toBe('2027-01-20');
  });

  test('completing last night’s 23:30 instance after midnight keeps tonight’s', () => {
    const task = createRepeatingTask('daily', '2027-01-11', { recurrence: { startTime: '23:30' } });

    expect(buildNextInstance(task, parseInstant('2027-01-12T00:15')).due).toBe('2027-01-12');
  });

  test('skips today’s occurrence once its start time has passed', () => {
    const task = createRepeatingTask('daily', '2027-01-11', { recurrence: { startTime: '08:00' } });

    expect(completeOnDate(task, '2027-01-12').due).toBe('2027-01-13');
  });

  test('a repeat after completion stays on its weekdays', () => {
    const task = createRepeatingTask('weekly', '2027-01-11', {
      recurrence: { basis: 'completion', weekdays: [1, 2, 3, 4, 5] },
    });

    expect(completeOnDate(task, '2027-01-15').due).toBe('2027-01-18');
  });

  test('moving one instance earlier does not repeat its occurrence', () => {
    const second = completeOnDate(createRepeatingTask('weekly', '2027-01-11'), '2027-01-11');

    expect(completeOnDate({ ...second, due: '2027-01-16' }, '2027-01-16').due).toBe('2027-01-25');
  });

  test('a series ends past the year 9999', () => {
    expect(
      completeOnDate(createRepeatingTask('yearly', '9999-01-01'), '2027-01-11'),
    ).toBeUndefined();
  });
});

describe('lists', () => {
  const nextInstance = completeOnDate(
    createRepeatingTask('weekly', '2027-01-11', { projectId: 'home' }),
    '2027-01-11',
  );
  const records = { tasks: indexById([nextInstance]), projects: indexById([]) };

  test('the next instance is in Upcoming', () => {
    expect(selectUpcomingGroups(records.tasks, '2027-01-11')).toMatchObject([
      { date: '2027-01-18', tasks: [nextInstance] },
    ]);
  });

  test('the next instance is available from its date', () => {
    expect(selectAvailableTasks(records, '2027-01-17')).toEqual([]);
    expect(selectAvailableTasks(records, '2027-01-18')).toEqual([nextInstance]);
  });

  test('the next instance does not block a sequential project', () => {
    const laterAction = createTask({ status: 'next', projectId: 'home' });
    const tasks = indexById([nextInstance, laterAction]);
    const projects = indexById([createProject({ id: 'home', isSequential: true })]);

    expect(selectAvailableTasks({ tasks, projects }, '2027-01-11')).toEqual([laterAction]);
  });
});

describe('fields', () => {
  function buildFromFields(fields) {
    return completeOnDate(createRepeatingTask('daily', '2027-03-10', fields), '2027-03-10');
  }

  test('the id derives from the series and the occurrence index', () => {
    const second = buildFromFields({ id: 'plants' });

    expect([second.id, completeOnDate(second, '2027-03-11').id]).toEqual(['plants:1', 'plants:2']);
  });

  test('the checklist starts unchecked', () => {
    const { checklist } = buildFromFields({
      checklist: [{ id: '1', title: 'Ferns', isCompleted: true }],
    });

    expect(checklist).toEqual([{ id: '1', title: 'Ferns', isCompleted: false }]);
  });

  test('a slot that was planned for one instance is not copied', () => {
    expect(buildFromFields(createInterval('14:00', '15:00')).start).toBeUndefined();
  });

  test('the slot and its reminder return after an instance was unscheduled', () => {
    expect(buildFromFields({ recurrence: { startTime: '18:00', durationMin: 90 } })).toMatchObject({
      ...createInterval('18:00', '19:30', '2027-03-11'),
      reminderOffsetMin: 0,
    });
  });

  test.each([
    ['was turned off stays off', '18:00', undefined],
    ['replanning cleared returns', '10:00', 0],
  ])('a reminder that %s', (_description, slotStartTime, expectedOffsetMin) => {
    const fields = {
      ...createInterval(slotStartTime, '19:00'),
      recurrence: { startTime: '18:00' },
    };

    expect(buildFromFields(fields).reminderOffsetMin).toBe(expectedOffsetMin);
  });

  test('an Inbox item continues as a next action', () => {
    expect(buildFromFields({ status: 'inbox' }).status).toBe('next');
  });
});

test.each([
  ['bins every monday', { due: '2027-03-22', start: undefined }],
  ['payroll every other friday', { due: '2027-03-26' }],
  [
    'stand-up every weekday 9am',
    { due: undefined, ...createInterval('09:00', '09:30', '2027-03-11') },
  ],
])('"%s" captured on Wednesday 10 March repeats with %j', (text, expectedFields) => {
  expect(completeOnDate(captureText(text), '2027-03-10')).toMatchObject(expectedFields);
});

test('a due date picked during capture does not make a repeat skip occurrences', () => {
  const task = captureText('physio every day 9am', '2027-06-30');

  expect(completeOnDate(task, '2027-03-10').deferUntil).toBe('2027-03-11');
});
