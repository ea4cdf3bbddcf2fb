import type { ClockTime } from '@Domain/Time/instant';
import type { Weekday } from '@Domain/Time/localDate';

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/[\s|]+/));
}

export const WEEKDAY_NAME = 'sunday|monday|tuesday|wednesday|thursday|friday|saturday';
export const WEEKDAY_ABBREVIATION = 'sun|mon|tues|tue|weds|wed|thurs|thur|thu|fri|sat';
export const MONTH_NAME =
  'january|february|march|april|may|june|july|august|september|october|november|december|' +
  'jan|feb|mar|apr|jun|jul|aug|sept|sep|oct|nov|dec';
export const TOMORROW = 'tomorrow|tomorow|tommorow|tommorrow|tmrw|tmr';
export const DAY_PART = 'morning|afternoon|evening|night';

export const DAY_PART_TIMES: Record<string, ClockTime> = {
  morning: '09:00',
  afternoon: '14:00',
  evening: '18:00',
  night: '20:00',
  tonight: '20:00',
};

const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const NUMBER_NAMES = 'one two three four five six seven eight nine ten'.split(' ');
export const COUNT_WORD = `a|an|${NUMBER_NAMES.join('|')}`;

export const COUNT = String.raw`[1-9]\d{0,2}|${COUNT_WORD}`;

/** The prepositions that a token can include. */
export const PREPOSITIONS = createWordSet(
  'around at before between by due for from in on starting',
);

/** A date, time or duration after one of these is the task's subject: "notes from today". */
export const REFERENCE_WORDS = createWordSet(`
  a an the my our your his their about after at before between from not of re since than through
  till to under until within
`);

/** A date after one of these records a fact: "parcel sent on Monday". */
export const PAST_PARTICIPLES = createWordSet(`
  born bought charged closed dated issued ordered placed purchased received sent taken
`);

/** A weekday after one of these is not the next one: "last Friday", "Good Friday". */
export const WEEKDAY_MODIFIERS = createWordSet(`
  that last past every each other first second third fourth 1st 2nd 3rd 4th
  ash black casual cyber easter fat giving good holy maundy mothering palm shrove super taco
`);

/** A token before one of these cannot be a quantity or modifier of it: "at 10 with Sam". */
export const FUNCTION_WORDS = createWordSet(`
  about after again am and around as asap at because before between but by during eod for from if in
  instead latest lunchtime near on once or outside over please pm re regarding sharp so then to
  unless until via when while with
`);

/** A number before one of these is a measurement, even after a preposition: "cut by 1/2 inch". */
export const UNITS = createWordSet(`
  cup cups tsp tbsp teaspoon tablespoon inch inches mile miles lb lbs oz kg cm mm pint litre liter
  scale ratio aspect
`);

/** A number after one of these is a score or a reference: "rated 4/5", "chapter 3/4". */
export const NUMBER_LABELS = createWordSet(`
  rate rated score scored result grade got size part page pages chapter verse psalm step question
  questions episode season version ratio scale pace apartment in
  genesis exodus leviticus deuteronomy psalms proverbs ecclesiastes isaiah acts romans corinthians
  galatians ephesians philippians colossians thessalonians hebrews revelation surah quran
`);

/** "At" after one of these does not introduce a time: "look at 3". */
export const VERBS_WITH_AT = createWordSet('look looking aim priced valued capped');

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
