import { parseInstant } from '@test/factories';
import { expectFileError, parseLines, parseTasks } from '@test/importFiles';

function createComponent(name: string, ...lines: string[]) {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join('\n');
}

function createTodo(...lines: string[]) {
  return createComponent('VTODO', 'UID:sow', 'SUMMARY:Sow', ...lines);
}

function parseCalendar(...components: string[]) {
  return parseTasks([createComponent('VCALENDAR', ...components)]);
}

test.each([
  ['DUE;VALUE=DATE:20270325', { due: '2027-03-25', start: undefined }],
  ['DUE:20270325', { due: '2027-03-25', start: undefined }],
  ['DUE:20270325T090000', { due: '2027-03-25', start: parseInstant('2027-03-25T09:00') }],
  ['DUE:20270325T090000Z', { start: Date.UTC(2027, 2, 25, 9) }],
  ['DUE;TZID=America/Chicago:20270314T040000', { start: Date.UTC(2027, 2, 14, 9) }],
])('reads %s', (line, expected) => {
  expect(parseCalendar(createTodo(line))).toMatchObject([expected]);
});

test('uses the definition of a zone that has no IANA name', () => {
  const rule = createComponent(
    'STANDARD',
    'DTSTART:19700101T000000',
    'TZOFFSETFROM:+0530',
    'TZOFFSETTO:+0530',
  );
  const zone = createComponent('VTIMEZONE', 'TZID:India Standard Time', rule);

  const tasks = parseCalendar(zone, createTodo('DUE;TZID=India Standard Time:20270325T090000'));

  expect(tasks).toMatchObject([{ start: Date.UTC(2027, 2, 25, 3, 30) }]);
});

test.each([
  ['20270325', undefined],
  ['20270320', '2027-03-20'],
])('with a due date of 25 March, the start %s defers until %s', (startText, deferUntil) => {
  const tasks = parseCalendar(
    createTodo(`DTSTART;VALUE=DATE:${startText}`, 'DUE;VALUE=DATE:20270325'),
  );

  expect(tasks).toMatchObject([{ deferUntil }]);
});

test('ignores the description of an alarm', () => {
  expect(parseCalendar(createTodo(createComponent('VALARM', 'DESCRIPTION:Alarm')))).toMatchObject([
    { notes: '' },
  ]);
});

test('keeps the space before a folded line', () => {
  expect(parseCalendar(createTodo('DESCRIPTION:By the ', ' fence\\, left'))).toMatchObject([
    { notes: 'By the fence, left' },
  ]);
});

test('a completed occurrence is separate from its open series', () => {
  const [series, occurrence] = parseCalendar(
    createTodo('DUE;VALUE=DATE:20270325', 'RRULE:FREQ=DAILY'),
    createTodo('RECURRENCE-ID;VALUE=DATE:20270325', 'STATUS:COMPLETED'),
  );

  expect([series.isCompleted, occurrence.isCompleted]).toEqual([false, true]);
  expect(series.sourceKey).not.toBe(occurrence.sourceKey);
});

test('a related task becomes a checklist item', () => {
  const subtask = createComponent('VTODO', 'UID:dig', 'SUMMARY:Dig', 'RELATED-TO:sow');

  expect(parseCalendar(subtask, createTodo())).toMatchObject([{ checklist: [{ title: 'Dig' }] }]);
});

test('each named calendar of a file is a list', () => {
  const calendars = ['Front', 'Back'].map((name) =>
    createComponent('VCALENDAR', `X-WR-CALNAME:${name}`, createTodo()),
  );

  expect(parseLines(calendars).lists).toMatchObject([{ title: 'Front' }, { title: 'Back' }]);
});

test('refuses a calendar that has only events', () => {
  expectFileError(
    () => parseCalendar(createComponent('VEVENT', 'SUMMARY:Fair')),
    'noTasks',
    'calendar events',
  );
});
