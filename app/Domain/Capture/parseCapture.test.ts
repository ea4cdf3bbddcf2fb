import { parseInstant } from '@test/factories';
// The expected results in this fixture are model-labelled.
import captureCases from '@test/fixtures/captureCases.json';
import { parseText } from '@test/parseText';

test.each(captureCases)('$kind: $input', ({ input, now, expected }) => {
  expect(parseText(input, { now: parseInstant(now) })).toMatchObject({
    title: expected.title,
    due: expected.due,
    start: expected.start && parseInstant(expected.start),
    contextNames: expected.contexts,
    projectTitle: expected.project,
  });
});

test.each([
  ['pay 27 jan', '2028-01-27'],
  ['pay April 2nd', '2027-04-02'],
  ['pay on the 3rd of May', '2027-05-03'],
  ['pay Friday 19 March', '2027-03-19'],
  ['pay 2027-12-24', '2027-12-24'],
  ['pay 29 feb', '2028-02-29'],
  ['pay 3/25', '2027-03-25'],
  ['pay in 3 days', '2027-03-13'],
  ['pay in two weeks', '2027-03-24'],
  ['pay next week', '2027-03-15'],
  ['pay next friday', '2027-03-19'],
  ['pay this weekend', '2027-03-13'],
  ['pay on sat', '2027-03-13'],
  ['pay the day after tomorrow', '2027-03-12'],
  ['pay tommorow', '2027-03-11'],
  ['pay on the 1st', '2027-04-01'],
  ['pay saturday the 27th', '2027-03-27'],
  ['pay 24.03.2027', '2027-03-24'],
  ['pay before friday', '2027-03-12'],
  ['pay this wednesday', '2027-03-10'],
  ['pay friday of next week', '2027-03-19'],
  ['pay next weekend', '2027-03-20'],
  ['pay a week from today', '2027-03-17'],
  ['pay in a year', '2028-03-10'],
  ['pay by end of month', '2027-03-31'],
  ['pay due 5 Jan 2027', '2027-01-05'],
  ['pay, tomorrow.', '2027-03-11'],
  ['pay (tomorrow)', '2027-03-11'],
  ['tomorrow: pay', '2027-03-11'],
])('"%s" is due on %s', (text, due) => {
  expect(parseText(text)).toMatchObject({ title: 'pay', due, start: null });
});

test.each([
  ['gym at noon', '2027-03-10T12:00', '2027-03-10T12:30'],
  ['gym tue 6pm', '2027-03-16T18:00', '2027-03-16T18:30'],
  ['gym 2-4pm', '2027-03-10T14:00', '2027-03-10T16:00'],
  ['gym 11-1pm', '2027-03-10T11:00', '2027-03-10T13:00'],
  ['gym 6:30-7:30', '2027-03-10T18:30', '2027-03-10T19:30'],
  ['gym from 10pm to 1am', '2027-03-10T22:00', '2027-03-11T01:00'],
  ['gym tomorrow 9am 90m', '2027-03-11T09:00', '2027-03-11T10:30'],
  ['gym tonight at 8', '2027-03-10T20:00', '2027-03-10T20:30'],
  ['gym tomorrow morning', '2027-03-11T09:00', '2027-03-11T09:30'],
  ['tomorrow at 10 gym', '2027-03-11T10:00', '2027-03-11T10:30'],
  ['gym 930am', '2027-03-10T09:30', '2027-03-10T10:00'],
  ['gym at 14h30', '2027-03-10T14:30', '2027-03-10T15:00'],
  ['gym Mon. 3 p.m.', '2027-03-15T15:00', '2027-03-15T15:30'],
  ['gym between 2 and 4pm', '2027-03-10T14:00', '2027-03-10T16:00'],
  ['gym tomorrow from 2 to 4', '2027-03-11T14:00', '2027-03-11T16:00'],
  ['gym tomorrow morning at 6', '2027-03-11T06:00', '2027-03-11T06:30'],
  ['gym at 8 in the evening', '2027-03-10T20:00', '2027-03-10T20:30'],
  ['gym today at 7', '2027-03-10T19:00', '2027-03-10T19:30'],
  ['gym tonight 7:30-9:30', '2027-03-10T19:30', '2027-03-10T21:30'],
  ['gym tonight at 12', '2027-03-11T00:00', '2027-03-11T00:30'],
  ['gym friday midnight', '2027-03-12T23:59', '2027-03-13T00:29'],
  ['gym 12am', '2027-03-11T00:00', '2027-03-11T00:30'],
])('"%s" runs from %s to %s', (text, start, end) => {
  expect(parseText(text)).toMatchObject({
    title: 'gym',
    due: null,
    start: parseInstant(start),
    end: parseInstant(end),
  });
});

test.each([
  ['read 45 min', 45],
  ['read for 1h', 60],
  ['read 1h30', 90],
  ['read ~20m', 20],
  ['read for half an hour', 30],
  ['read for 1.5 hours', 90],
])('"%s" has an estimate of %i minutes', (text, estimateMin) => {
  expect(parseText(text)).toMatchObject({ title: 'read', estimateMin });
});

test.each([
  'pay 30/2',
  'meet at 25:00',
  'meet 13pm',
  'swim 400m',
  'read John 3:16',
  'memorize Romans 12:12',
  'shop is open 24/7',
  'rated 4/5',
  'find a 24 hour gym',
  'leave in 10 min',
  'these 2 may need glue',
  'watch "the day after tomorrow"',
  'tomorrow 2pm @calls',
  'ask about friday',
  'move haircut to thursday at 3pm',
  'minutes from 3 March',
  'book the 10:15 train',
  'chase parcel sent on monday',
  'plan sunday school lesson',
  'buy July 4th decorations',
  'put on sun cream',
  'see if monday or tuesday',
  'team friday lunch at 1pm',
  'file receipt 12/03/2026',
  'flat on the 3rd floor',
  'set thermostat at 19',
  'look at 3 or 4 options',
  'take 2 in the morning',
  'pay for 2 hours parking',
  'cut the talk to 20 min',
  'buy everyday shoes',
  'call the day before friday',
])('"%s" stays text', (text) => {
  expect(parseText(text)).toMatchObject({ title: text, tokens: [] });
});

test.each([
  ['turn the heating on tomorrow', 'turn the heating on'],
  ['ask the roofer to stop by tomorrow', 'ask the roofer to stop by'],
  ['tomorrow ask about friday', 'ask about friday'],
  ['tomorrow book tickets for saturday', 'book tickets for saturday'],
  ['buy wine tomorrow for Sunday lunch', 'buy wine for Sunday lunch'],
  ['buy vitamin A tomorrow', 'buy vitamin A'],
  ['thursday call the bank', 'call the bank'],
  ['call her thursday', 'call her'],
])('"%s" is due on Thursday as "%s"', (text, title) => {
  expect(parseText(text)).toMatchObject({ title, due: '2027-03-11' });
});

test.each([
  ['dinner friday at 7', '19:00'],
  ['breakfast friday at 6:30', '06:30'],
  ['buy dinner plates friday at 10', '10:00'],
])('"%s" starts at %s', (text, time) => {
  expect(parseText(text).start).toBe(parseInstant(`2027-03-12T${time}`));
});

test('"tonight" after 20:00 sets a due date instead of a slot in the past', () => {
  const capture = parseText('bins tonight', { now: parseInstant('2027-03-10T21:00') });

  expect(capture).toMatchObject({ due: '2027-03-10', start: null });
});

test.each(['5min', 'r&d'])('matches the existing context "%s"', (name) => {
  expect(parseText(`file @${name}`, { contextNames: [name] }).contextNames).toEqual([name]);
});

test('"due" before a date with a time sets both the due date and the slot', () => {
  expect(parseText('essay due friday 5pm')).toMatchObject({
    due: '2027-03-12',
    start: parseInstant('2027-03-12T17:00'),
  });
});

test('reads an ambiguous numeric date in the given order', () => {
  expect(parseText('pay 4/5', { dateOrder: 'monthFirst' }).due).toBe('2027-04-05');
});

test('matches the longest existing project title, ignoring case', () => {
  const capture = parseText('tiles +home upkeep', { projectTitles: ['Home', 'Home Upkeep'] });

  expect(capture).toMatchObject({ title: 'tiles', projectTitle: 'Home Upkeep' });
});

test('keeps a token in an ignored range as text', () => {
  const capture = parseText('pay friday', { ignoredRanges: [{ start: 4, end: 10 }] });

  expect(capture).toMatchObject({ title: 'pay friday', due: null });
});

test('reports the range of each token', () => {
  expect(parseText('call by friday @calls').tokens).toMatchObject([
    { kind: 'date', start: 5, end: 14 },
    { kind: 'context', start: 15, end: 21 },
  ]);
});

test('a repeat starts on its first matching day', () => {
  expect(parseText('bins every monday')).toMatchObject({
    title: 'bins',
    due: '2027-03-15',
    recurrence: { frequency: 'weekly', interval: 1, weekdays: [1], anchorDate: '2027-03-15' },
  });
});

test.each([
  ['bins every morning', { frequency: 'daily', startTime: '09:00' }],
  ['bins every tuesday evening at 7', { weekdays: [2], startTime: '19:00' }],
  ['bins every mon wed fri', { weekdays: [1, 3, 5] }],
  ['bins on tuesdays', { weekdays: [2] }],
  ['bins on the 1st of every month', { frequency: 'monthly', anchorDate: '2027-04-01' }],
  ['bins every monday from 1 april', { anchorDate: '2027-04-05' }],
  ['bins every 2 weeks starting saturday', { interval: 2, anchorDate: '2027-03-13' }],
])('"%s" repeats with %j', (text, recurrence) => {
  expect(parseText(text)).toMatchObject({ title: 'bins', recurrence });
});

test('moves the lines after the first to the notes, unparsed', () => {
  expect(parseText('agenda\nmeet tomorrow')).toMatchObject({
    title: 'agenda',
    notes: 'meet tomorrow',
    due: null,
  });
});
