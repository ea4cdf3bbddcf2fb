import { createFormValues, parseRoutineForm } from './routineForm';

function parseForm(values) {
  return parseRoutineForm({
    ...createFormValues(),
    title: 'Run',
    type: 'quantity',
    target: '5',
    ...values,
  });
}

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  [' 8 ', 8],
  [',25', 0.25],
  ['10000', 10_000],
])('reads the target "%s" as %d', (target, expected) => {
  expect(parseForm({ target }).fields.target).toBe(expected);
});

test.each([
  ['0', 'Enter a number above 0.'],
  ['-3', 'Enter a number above 0.'],
  ['', 'Enter a number, like 8 or 2.5.'],
  ['.', 'Enter a number, like 8 or 2.5.'],
  ['eight', 'Enter a number, like 8 or 2.5.'],
  ['1e3', 'Enter a number, like 8 or 2.5.'],
  ['10,000', 'Use at most two decimals and no thousands separator.'],
  ['1.000,5', 'Use at most two decimals and no thousands separator.'],
  ['1000001', 'Enter a million or less.'],
])('refuses the target "%s"', (target, expectedMessage) => {
  expect(parseForm({ target })).toEqual({ errors: { target: expectedMessage } });
});

test('refuses a duration longer than a day', () => {
  expect(parseForm({ type: 'duration', target: '1441' })).toEqual({
    errors: { target: 'A day has only 1,440 minutes.' },
  });
});

test('reports every invalid field at once', () => {
  expect(parseForm({ title: ' ', days: [] })).toEqual({
    errors: { title: 'Enter a name.', days: 'Choose at least one day.' },
  });
});

test('drops the target and unit of a yes/no routine', () => {
  const { fields } = parseForm({ type: 'yesno', target: 'abc', unit: 'km' });

  expect([fields.target, fields.unit]).toEqual([undefined, undefined]);
});
