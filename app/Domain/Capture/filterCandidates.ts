import type { TextRange, TokenCandidate } from './captureToken';
import { getNextWord, getPreviousWord, getWordAt } from './tokenPattern';
import {
  FUNCTION_WORDS,
  parseWeekday,
  PAST_PARTICIPLES,
  PREPOSITIONS,
  REFERENCE_WORDS,
  WEEKDAY_MODIFIERS,
} from './vocabulary';

/** Adjacent candidates that are accepted or rejected together, such as "friday at 7pm". */
interface Phrase extends TextRange {
  candidates: TokenCandidate[];
}

const SEPARATOR = /^[\s,]+$/;
const CONJUNCTION = /^\s+(?:and|or|to|through|until|till|&)\s+$/i;
const PLAIN_WORD = /^[\p{L}\d][\p{L}\d'’-]*$/u;
const NOUN_START = /^(?!https?$)[\p{L}\d]/u;

function isName({ kind }: TokenCandidate): boolean {
  return kind === 'context' || kind === 'project';
}

function hasKind({ candidates }: Phrase, kind: TokenCandidate['kind']): boolean {
  return candidates.some((candidate) => candidate.kind === kind);
}

function areJoinedBy(
  pattern: RegExp,
  text: string,
  first: TextRange | undefined,
  second: TextRange | undefined,
): boolean {
  if (!first || !second) return false;
  return pattern.test(text.slice(first.end, second.start));
}

/** Any word counts as a noun, except a function word or the start of the `next` candidate. */
function hasFollowingNoun(text: string, range: TextRange, next: TextRange | undefined): boolean {
  const nextWord = getNextWord(text, range.end).toLowerCase();
  return (
    NOUN_START.test(nextWord) &&
    !FUNCTION_WORDS.has(nextWord) &&
    !areJoinedBy(SEPARATOR, text, range, next)
  );
}

function isRequirementMet(
  text: string,
  candidate: TokenCandidate,
  previous: TokenCandidate | undefined,
  next: TokenCandidate | undefined,
): boolean {
  if (candidate.requirement === undefined) return true;
  const adjacentPrevious = areJoinedBy(SEPARATOR, text, previous, candidate) ? previous : undefined;
  if (candidate.requirement === 'noFollowingNoun') {
    // In "tomorrow at 10 call Sam" the title follows the time.
    const continuesLeadingDate =
      candidate.kind === 'time' &&
      adjacentPrevious?.kind === 'date' &&
      adjacentPrevious.start === 0;
    return continuesLeadingDate || !hasFollowingNoun(text, candidate, next);
  }
  const isNumber = candidate.kind !== 'date';
  if (isNumber && hasFollowingNoun(text, candidate, next) && adjacentPrevious?.start !== 0)
    return false;
  const adjacentNext = areJoinedBy(SEPARATOR, text, candidate, next) ? next : undefined;
  return [adjacentPrevious?.kind, adjacentNext?.kind].some(
    (kind) =>
      kind !== candidate.kind && (kind === 'date' || kind === 'time' || kind === 'recurrence'),
  );
}

function groupIntoPhrases(text: string, candidates: readonly TokenCandidate[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const candidate of candidates) {
    const phrase = phrases.at(-1);
    if (
      phrase &&
      !hasKind(phrase, candidate.kind) &&
      areJoinedBy(SEPARATOR, text, phrase, candidate)
    ) {
      phrase.candidates.push(candidate);
      phrase.end = candidate.end;
    } else {
      phrases.push({ start: candidate.start, end: candidate.end, candidates: [candidate] });
    }
  }
  return phrases;
}

/** Detects "about friday", "the 9am train", "last monday" and "sent on 3 March". */
function isReference(text: string, { start }: Phrase): boolean {
  const typedPreviousWord = getPreviousWord(text, start);
  // In "vitamin A" the letter is not an article.
  if (typedPreviousWord === 'A') return false;
  const previousWord = typedPreviousWord.toLowerCase();
  const firstWord = getWordAt(text, start);
  if (PAST_PARTICIPLES.has(previousWord)) return firstWord === 'on' || /^\d/.test(firstWord);
  if (WEEKDAY_MODIFIERS.has(previousWord)) return parseWeekday(firstWord) !== -1;
  return REFERENCE_WORDS.has(previousWord) && !PREPOSITIONS.has(firstWord);
}

/** Detects "cancel friday lesson". In "friday call bank", no word precedes and the title follows. */
function isNounModifier(text: string, phrase: Phrase, next: Phrase | undefined): boolean {
  return (
    phrase.candidates.every((candidate) => candidate.canModifyNoun) &&
    PLAIN_WORD.test(getPreviousWord(text, phrase.start)) &&
    !/^\d/.test(getNextWord(text, phrase.end)) &&
    hasFollowingNoun(text, phrase, next)
  );
}

/** Detects "monday or tuesday" and "3 May to 7 May", which name no single date. */
function areAlternatives(text: string, first?: Phrase, second?: Phrase): boolean {
  const kind = second?.candidates[0]?.kind;
  if (!first || !kind) return false;
  return hasKind(first, kind) && areJoinedBy(CONJUNCTION, text, first, second);
}

function selectSchedulePhrases(text: string, phrases: readonly Phrase[]): Phrase[] {
  const acceptedPhrases = phrases.filter(
    (phrase, index) =>
      !isReference(text, phrase) &&
      !isNounModifier(text, phrase, phrases[index + 1]) &&
      !areAlternatives(text, phrases[index - 1], phrase) &&
      !areAlternatives(text, phrase, phrases[index + 1]),
  );
  const hasDate = (phrase: Phrase): boolean => hasKind(phrase, 'date');
  if (phrases.length < 2 || !phrases.some(hasDate)) return acceptedPhrases;
  // A time can belong to the rejected date, and would otherwise be scheduled today.
  if (!acceptedPhrases.some(hasDate))
    return acceptedPhrases.filter(
      (phrase) => !hasKind(phrase, 'time') || hasKind(phrase, 'recurrence'),
    );
  // In "today book tickets for saturday" the task's own date is the one without "for".
  const primaryPhrases = acceptedPhrases.filter(
    (phrase) => !hasDate(phrase) || getWordAt(text, phrase.start) !== 'for',
  );
  return primaryPhrases.some(hasDate) ? primaryPhrases : acceptedPhrases;
}

/** Omits the candidates that the surrounding words show to be part of the title. */
export function filterCandidates(
  text: string,
  candidates: readonly TokenCandidate[],
): TokenCandidate[] {
  const validCandidates = candidates.filter((candidate, index) =>
    isRequirementMet(text, candidate, candidates[index - 1], candidates[index + 1]),
  );
  const phrases = groupIntoPhrases(
    text,
    validCandidates.filter((candidate) => !isName(candidate)),
  );
  const acceptedPhrases = selectSchedulePhrases(text, phrases);
  if (acceptedPhrases.length === phrases.length) return validCandidates;
  const scheduleCandidates = acceptedPhrases.flatMap((phrase) => phrase.candidates);
  return validCandidates.filter(
    (candidate) => isName(candidate) || scheduleCandidates.includes(candidate),
  );
}
