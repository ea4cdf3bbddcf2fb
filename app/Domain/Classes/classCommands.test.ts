import { createClassEntry } from '@dev/Scenarios/sampleClasses';
import { indexById, SEED_COMMAND_CONTEXT } from '@test/factories';

import { saveClass } from './classCommands';
import {
  createClassDraft,
  createStartTimePatch,
  toClassDraft,
  validateClassDraft,
} from './classDraft';

const VALID_DRAFT = { ...createClassDraft([1], '09:00'), title: 'Algebra' };

function saveEdit(classEntry, patch) {
  const draft = { ...toClassDraft(classEntry), ...patch };
  const records = { classEntries: indexById([classEntry]) };
  return saveClass(draft, classEntry.id, records, SEED_COMMAND_CONTEXT).map(({ record }) => record);
}

test.each([
  [{ title: ' ' }, 'title'],
  [{ weekdays: [] }, 'weekdays'],
  [{ end: '08:00' }, 'end'],
  [{ end: '09:00' }, 'end'],
  [{ startDate: '2027-03-10', endDate: '2027-03-09' }, 'endDate'],
])('a draft with %j has an error at %s', (patch, expectedField) => {
  expect(Object.keys(validateClassDraft({ ...VALID_DRAFT, ...patch }))).toEqual([expectedField]);
});

test('an invalid draft is not saved', () => {
  expect(() => saveEdit(createClassEntry({ start: '13:00' }), { end: '12:00' })).toThrow(
    'The class must end after it starts.',
  );
});

test('adding a weekday creates a second class and keeps the first', () => {
  const classEntry = createClassEntry({
    id: 'original',
    weekday: 3,
    excludedDates: ['2027-03-17'],
  });

  expect(saveEdit(classEntry, { weekdays: [1, 3] })).toMatchObject([
    { id: expect.not.stringMatching('original'), weekday: 1, excludedDates: [] },
    { id: 'original', weekday: 3, excludedDates: ['2027-03-17'] },
  ]);
});

test('replacing the weekday moves the class', () => {
  const classEntry = createClassEntry({ id: 'original', weekday: 3 });

  expect(saveEdit(classEntry, { weekdays: [5] })).toMatchObject([{ id: 'original', weekday: 5 }]);
});

test.each([
  ['14:15', '15:15'],
  ['23:30', '23:59'],
])('moving the start of a one-hour class to %s moves its end to %s', (start, end) => {
  expect(createStartTimePatch(VALID_DRAFT, start)).toEqual({ start, end });
});
