import { findAdjacentRow } from './findAdjacentRow';

function createRows(...recordIds) {
  return recordIds.map((recordId) => ({ recordId }));
}

test.each([
  [undefined, 1, 'a'],
  [undefined, -1, 'c'],
  ['b', 1, 'c'],
  ['b', -1, 'a'],
  ['c', 1, undefined],
  ['a', -1, undefined],
])('from %s, offset %i selects %s', (selectedId, offset, expectedId) => {
  expect(findAdjacentRow(createRows('a', 'b', 'c'), selectedId, offset)?.recordId).toBe(expectedId);
});

test('skips the second row of a record', () => {
  expect(findAdjacentRow(createRows('a', 'b', 'a', 'c'), 'b', 1)).toEqual({ recordId: 'c' });
});

test('selects nothing in an empty list', () => {
  expect(findAdjacentRow([], undefined, 1)).toBeUndefined();
});
