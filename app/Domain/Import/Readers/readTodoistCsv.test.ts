import { buildNextInstance } from '@Domain/Recurrence/series';
import { parseInstant } from '@test/factories';
import { expectFileError, parseLines, parseTasks, TODOIST_HEADER } from '@test/importFiles';

function parseRows(...rows: string[]) {
  return parseTasks([TODOIST_HEADER, ...rows]);
}

test('names the list after the file, without the project id', () => {
  const { lists } = parseLines([TODOIST_HEADER, 'task,Sow,4,1,'], {
    fileName: 'Garden [2203306141].csv',
  });

  expect(lists).toMatchObject([{ title: 'Garden' }]);
});

test('turns labels into contexts', () => {
  expect(parseRows('task,Sow @Garden,4,1,')).toMatchObject([
    { title: 'Sow', contextNames: ['garden'] },
  ]);
});

test('keeps an email address in the title', () => {
  expect(parseRows('task,Write to seeds@example.com,4,1,')).toMatchObject([
    { title: 'Write to seeds@example.com', contextNames: [] },
  ]);
});

test('flags only priority 1', () => {
  expect(parseRows('task,Sow,1,1,', 'task,Weed,2,1,', 'task,Rake,4,1,')).toMatchObject([
    { flagged: true, notes: '' },
    { flagged: false, notes: 'Priority: medium' },
    { flagged: false, notes: '' },
  ]);
});

test('turns subtasks of any depth into checklist items', () => {
  expect(parseRows('task,Sow,4,,', 'task,Dig,4,2,', 'task,Find spade,4,3,')).toMatchObject([
    { title: 'Sow', checklist: [{ title: 'Dig' }, { title: 'Find spade' }] },
  ]);
});

test('keeps the date of a subtask in the notes', () => {
  expect(parseRows('task,Sow,4,1,', 'task,Dig,4,2,2027-03-20')).toMatchObject([
    { notes: 'Dig\nDue: 2027-03-20' },
  ]);
});

test('keeps the section and the comments in the notes', () => {
  expect(parseRows('section,Spring,,,', 'task,Sow,4,1,', 'note,Soak first,,,')).toMatchObject([
    { notes: 'Section: Spring\n\nSoak first' },
  ]);
});

test.each([
  ['today', { due: '2027-03-10' }],
  ['sat', { due: '2027-03-13' }],
  ['5 Jan', { due: '2027-01-05' }],
  ['Apr 2 2028', { due: '2028-04-02' }],
  ['2 Apr @ 14:00', { due: '2027-04-02', start: parseInstant('2027-04-02T14:00') }],
  ['every monday', { due: '2027-03-15', recurrence: { frequency: 'weekly', weekdays: [1] } }],
  ['every workday at 9am', { recurrence: { weekdays: [1, 2, 3, 4, 5], startTime: '09:00' } }],
  ['every! 3 days', { recurrence: { frequency: 'daily', interval: 3, basis: 'completion' } }],
])('reads the date "%s"', (dateText, expected) => {
  expect(parseRows(`task,Sow,4,1,${dateText}`)).toMatchObject([expected]);
});

test.each(['every 3rd friday', '3/4', 'jeden Montag'])(
  'keeps the uncertain date "%s" in the notes',
  (dateText) => {
    expect(parseRows(`task,Sow,4,1,${dateText}`)).toMatchObject([
      { due: undefined, hasUnsupportedSchedule: true, notes: `Date in Todoist: ${dateText}` },
    ]);
  },
);

test('a deadline is the due date, and the date then defers the task', () => {
  expect(
    parseTasks([`${TODOIST_HEADER},DEADLINE`, 'task,Sow,4,1,2027-03-20,2027-03-25']),
  ).toMatchObject([{ deferUntil: '2027-03-20', due: '2027-03-25' }]);
});

test('names a row of an unknown type', () => {
  expectFileError(() => parseRows('tusk,Sow,4,1,'), 'invalidValue', 'Row 2 has “tusk” under Type');
});

test('a deadline does not make a repeat skip the occurrences before it', () => {
  const [task] = parseTasks([`${TODOIST_HEADER},DEADLINE`, 'task,Sow,4,1,every monday,2027-06-30']);

  expect(buildNextInstance(task, parseInstant('2027-03-15T10:00')).due).toBe('2027-03-22');
});

test('a repeating task is deferred until its date', () => {
  expect(parseRows('task,Sow,4,1,every monday')).toMatchObject([{ deferUntil: '2027-03-15' }]);
});
