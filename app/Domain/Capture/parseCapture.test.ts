import fc from 'fast-check';

import { parseInstant } from '@test/factories';
// The expected results in this fixture are model-labelled.
import captureCases from '@test/fixtures/captureCases.json';

import { parseCapture, type ParseCaptureOptions } from './parseCapture';

/** Parses on Wednesday 10 March 2027 at 08:50. */
function parseText(text: string, options: Partial<ParseCaptureOptions> = {}) {
  return parseCapture(text, {
    now: parseInstant('2027-03-10T08:50'),
    dateOrder: 'dayFirst',
    projectTitles: [],
    defaultEstimateMin: 30,
    ...options,
  });
}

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
  'shop is open 24/7',
  'rated 4/5',
  'find a 24 hour gym',
  'leave in 10 min',
  'these 2 may need glue',
  'watch "the day after tomorrow"',
  'tomorrow 2pm @calls',
])('"%s" stays text', (text) => {
  expect(parseText(text)).toMatchObject({ title: text, tokens: [] });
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
  const capture = parseText('ask about friday', { ignoredRanges: [{ start: 10, end: 16 }] });

  expect(capture).toMatchObject({ title: 'ask about friday', due: null });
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

test('moves the lines after the first to the notes, unparsed', () => {
  expect(parseText('agenda\nmeet tomorrow')).toMatchObject({
    title: 'agenda',
    notes: 'meet tomorrow',
    due: null,
  });
});

describe('for arbitrary phrases', () => {
  const fragments =
    'at on by due 2pm 3 14:00 2-4pm 1/2 may friday sat every day in 45 min @a +b ( ) , - " 🎂';
  const phrase = fc
    .array(fc.oneof(fc.constantFrom(...fragments.split(' ')), fc.string()))
    .map((words) => words.join(' '));
  const countAlphanumerics = (text: string) => text.replace(/[^a-z0-9]/gi, '').length;

  test('every letter and digit is in the title or in a token', () => {
    fc.assert(
      fc.property(phrase, (text) => {
        const { title, tokens } = parseText(text);
        const tokenText = tokens.map(({ start, end }) => text.slice(start, end)).join('');
        expect(countAlphanumerics(title + tokenText)).toBe(countAlphanumerics(text));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('a slot ends after it starts', () => {
    fc.assert(
      fc.property(phrase, (text) => {
        const { start, end } = parseText(text);
        expect(start === null || end > start).toBe(true);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
