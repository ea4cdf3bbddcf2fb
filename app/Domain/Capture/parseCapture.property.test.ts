import fc from 'fast-check';

import { parseText } from '@test/parseText';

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
