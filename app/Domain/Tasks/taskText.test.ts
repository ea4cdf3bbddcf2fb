import { normalizeTaskText } from './taskText';

test('moves the title’s excess to the start of the notes', () => {
  expect(normalizeTaskText({ title: `${'a'.repeat(2000)}bc`, notes: 'old' })).toEqual({
    title: 'a'.repeat(2000),
    notes: 'bc\n\nold',
  });
});

test('does not split a surrogate pair at the limit', () => {
  expect(normalizeTaskText({ title: `${'a'.repeat(1999)}🎂`, notes: '' }).notes).toBe('🎂');
});

test('refuses notes past the limit and names the excess', () => {
  expect(() => normalizeTaskText({ title: 'a', notes: 'b'.repeat(200_005) })).toThrow(
    'Notes hold up to 200,000 characters. Remove 5 characters to save.',
  );
});
