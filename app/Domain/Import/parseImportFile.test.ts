import fc from 'fast-check';

import { parseInstant } from '@test/factories';
import { expectFileError, parseLines, parseTasks, TODOIST_HEADER } from '@test/importFiles';

import { combineContents } from './importedList';
import { ImportFileError } from './importFileError';

const HEADER = 'Title,Status,Project,Contexts,Due,Start';
const ROW = 'Sow beans,next,Garden,home,2027-03-25,';
const CLEAN_TEXT = `${HEADER}\n${ROW}\n`;

function parseText(text: string, fileName = 'Garden.csv') {
  return parseLines([], { text, fileName });
}

test.each([
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  ['CRLF line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['mixed line ends', `${HEADER}\r\n${ROW}\r`],
  ['no final line end', CLEAN_TEXT.trim()],
  ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['a space before quoted cells', CLEAN_TEXT.replace('Garden', '"Garden"').replaceAll(',', ', ')],
  [
    'spaces only before unquoted cells',
    'Title, Owner, Status, Project, Contexts, Due\nSow beans,"a, b", next, Garden, home, 2027-03-25\n',
  ],
  ['an uppercase header', `${HEADER.toUpperCase()}\n${ROW}\n`],
  ['empty rows', `${HEADER}\n\n,,,,,\n${ROW}\n  \n`],
  ['a title above the header', `sep=,\nMy tasks\n\n${CLEAN_TEXT}`],
  [
    'reordered and unknown columns',
    'Due,Owner,Contexts,Project,Status,Title\n2027-03-25,me,home,Garden,next,Sow beans\n',
  ],
])('a CSV with %s gives the result of the clean file', (_, text) => {
  expect(parseText(text)).toEqual(parseText(CLEAN_TEXT));
});

test.each([
  '25/03/2027',
  '3/25/27',
  '25.03.2027',
  '2027/3/25',
  '25-Mar-27',
  '"Thursday, March 25, 2027"',
  '3/25/2027 0:00',
])('reads the respelled date %s', (dateText) => {
  expect(parseTasks([HEADER, `Sow beans,next,,,${dateText},`])).toMatchObject([
    { due: '2027-03-25' },
  ]);
});

test.each([
  ['3/25/2027 2:30:00 PM', '2027-03-25T14:30'],
  ['3/25/2027 12:05 AM', '2027-03-25T00:05'],
  ['2027-03-25T14:30:00-03:30', '2027-03-25T18:00Z'],
])('reads the time of %s', (dateText, expected) => {
  expect(parseTasks([HEADER, `Sow beans,next,,,,${dateText}`])).toMatchObject([
    { start: parseInstant(expected) },
  ]);
});

test('takes the order of an ambiguous date from the other dates in the file', () => {
  const tasks = parseTasks([HEADER, 'Sow,next,,,3/4/2027,', 'Weed,next,,,3/25/2027,']);

  expect(tasks.map((task) => task.due)).toEqual(['2027-03-04', '2027-03-25']);
});

test('names a date that stays ambiguous', () => {
  expectFileError(
    () => parseLines([HEADER, 'Sow,next,,,3/4/2027,']),
    'ambiguousDate',
    'Row 2 has “3/4/2027” under Due',
  );
});

test('reads an ambiguous date in the order that the user chose', () => {
  expect(parseTasks([HEADER, 'Sow,next,,,3/4/2027,'], { dateOrder: 'dayFirst' })).toMatchObject([
    { due: '2027-04-03' },
  ]);
});

test.each([
  ['a ZIP archive', 'PK\u0003\u0004\uFFFD', 'archive', 'unzip it first'],
  ['an empty file', '\uFEFF\n', 'empty', 'empty'],
  ['an unknown table', 'Name,Price\nTea,3\n', 'unknownFormat', 'isn’t a Todoist'],
  ['unknown JSON', '{"items":[]}', 'unknownFormat', 'isn’t a Todoist'],
  ['a backup', '{"format":"daybraid-backup"}', 'unknownFormat', 'Restore a backup'],
  ['a header without rows', `${HEADER}\n`, 'noTasks', 'no tasks'],
  ['truncated JSON', '{"kind":"tasks#taskLists","items":[{', 'malformed', 'cut off'],
  ['a truncated calendar', 'BEGIN:VCALENDAR\nBEGIN:VTODO\nSUMMARY:Sow', 'malformed', 'cut off'],
  ['a CSV truncated in a quote', `${CLEAN_TEXT}"Weed`, 'malformed', 'Row 3'],
  ['a CSV truncated in a row', `${CLEAN_TEXT}Weed,ne`, 'malformed', 'Row 3 ends early'],
  ['an unquoted comma', `${HEADER}\nSow, weed,next,,,,2027-03-25\n`, 'malformed', 'more columns'],
  ['a totals row', `${CLEAN_TEXT}Total,,,,,\n`, 'invalidValue', 'Row 3 has nothing under Status'],
  [
    'a date as a serial number',
    `${TODOIST_HEADER}\ntask,Sow,4,1,46471\n`,
    'invalidValue',
    '“46471”',
  ],
  ['an impossible date', `${HEADER}\nSow,next,,,2027-02-30,\n`, 'invalidValue', '“2027-02-30”'],
  ['text that is not UTF-8', `${HEADER}\nCaf\uFFFD,,,,,\n`, 'encoding', 'Line 2'],
])('refuses %s', (_, text, code, messagePart) => {
  expectFileError(() => parseText(text), code, messagePart);
});

test('refuses a file over 50 MB', () => {
  expectFileError(() => parseText('x'.repeat(51 * 1024 * 1024)), 'tooLarge', '50 MB');
});

test('moves the excess of a long title to the notes', () => {
  const [task] = parseTasks([HEADER, `${'a'.repeat(2_000)}bc,next,,,,`]);

  expect([task.title.length, task.notes]).toEqual([2_000, 'bc']);
});

test('counts a task whose text exceeds the notes limit as omitted', () => {
  expect(parseLines([HEADER, ROW, `${'a'.repeat(203_000)},next,,,,`]).omissions).toEqual([
    'outOfRange',
  ]);
});

test('two copies of one file yield each task once', () => {
  const lines = [TODOIST_HEADER, 'task,Sow beans,4,1,'];

  const { lists } = combineContents([
    parseLines(lines),
    parseLines(lines, { fileName: 'Garden (1).csv' }),
  ]);

  expect(lists.flatMap((list) => list.tasks)).toHaveLength(1);
});

test('a corrupted file is either read or refused with a typed error', () => {
  const cleanTexts = [
    CLEAN_TEXT,
    `${TODOIST_HEADER}\ntask,Sow @home,1,1,every monday 9am\nnote,Early,,,\n`,
    'List Name,Title,Status,Due Date,Repeat,Is All Day\nGarden,Sow,0,2027-03-24T23:00:00+0000,FREQ=DAILY,true\n',
    'Task ID,Type,Name,Project,Duration\n1,Project,Garden,,\n1.1,Action,Sow,Garden,30m\n',
    '{"kind":"tasks#taskLists","items":[{"items":[{"id":"1","title":"Sow","due":"2027-03-25T00:00:00Z"}]}]}',
    'BEGIN:VCALENDAR\nBEGIN:VTODO\nSUMMARY:Sow\nDUE;TZID=Europe/Berlin:20270325T090000\nRRULE:FREQ=WEEKLY;BYDAY=TH\nEND:VTODO\nEND:VCALENDAR\n',
  ];
  const corruptedTexts = fc
    .tuple(fc.constantFrom(...cleanTexts), fc.nat(150), fc.nat(8), fc.string({ maxLength: 3 }))
    .map(
      ([text, index, deleteCount, insertion]) =>
        text.slice(0, index) + insertion + text.slice(index + deleteCount),
    );

  fc.assert(
    fc.property(corruptedTexts, (text) => {
      try {
        return parseText(text).lists.length > 0;
      } catch (error) {
        return error instanceof ImportFileError;
      }
    }),
    { seed: 7, numRuns: 1_000 },
  );
});
