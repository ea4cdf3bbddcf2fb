import type { Weekday } from '@Domain/Time/localDate';

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const WEEKDAY_NAME = 'sunday|monday|tuesday|wednesday|thursday|friday|saturday';
export const WEEKDAY_ABBREVIATION = 'sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat';
export const MONTH_NAME =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';

const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const NUMBER_NAMES = 'one two three four five six seven eight nine ten'.split(' ');

export const COUNT = String.raw`[1-9]\d{0,2}|an?|${NUMBER_NAMES.join('|')}`;

/** A weekday after one of these is a noun or part of a name: "the Sunday paper", "Good Friday". */
export const WEEKDAY_MODIFIERS = createWordSet(`
  a an the my our your his her their that last every each of since from first second third fourth
  ash black casual cyber easter fat giving good holy maundy mothering palm shrove super taco
`);

/** A number before one of these cannot be a quantity of it: "at 10 with Sam". */
export const FUNCTION_WORDS = createWordSet(`
  about after and at before but by for from if in latest near on or outside over please re sharp
  so then to until via with - – —
`);

/** A number before one of these is a measurement, even after a preposition: "cut by 1/2 inch". */
export const UNITS = createWordSet(`
  cup cups tsp tbsp teaspoon tablespoon inch inches mile miles lb lbs oz kg cm mm pint litre liter
  scale ratio aspect
`);

/** A number after one of these is a score or a reference: "rated 4/5", "chapter 3/4". */
export const NUMBER_LABELS = createWordSet(`
  rate rated score scored got size part page pages chapter step episode version ratio scale in
`);

export function parseWeekday(name: string): Weekday {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3).toLowerCase());
}

/** Returns 1 for January. */
export function parseMonth(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3).toLowerCase()) + 1;
}

/** Parses a match of `COUNT`. */
export function parseCount(count: string): number {
  if (/^an?$/i.test(count)) return 1;
  return Number(count) || NUMBER_NAMES.indexOf(count.toLowerCase()) + 1;
}
