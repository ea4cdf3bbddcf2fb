import type { Recurrence } from '@Domain/Recurrence/recurrence';
import type { DateOrder } from '@Domain/Time/dateFormatter';
import type { ClockTime } from '@Domain/Time/instant';
import type { LocalDate } from '@Domain/Time/localDate';

/** UTF-16 offsets into the captured text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

type TokenValue =
  | { kind: 'context'; name: string }
  | { kind: 'project'; title: string; isNew: boolean }
  | {
      kind: 'date';
      date: LocalDate;
      /** The reading of an ambiguous numeric date in the other `DateOrder`. */
      alternativeDate?: LocalDate;
      /** Set by a part of the day, as in "tomorrow morning". */
      impliedTime?: ClockTime;
    }
  | {
      kind: 'time';
      startTime: ClockTime;
      endTime?: ClockTime;
      /** The text also allows the times 12 hours earlier or later. */
      isAmbiguous: boolean;
    }
  | { kind: 'estimate'; estimateMin: number }
  | {
      kind: 'recurrence';
      rule: Pick<Recurrence, 'frequency' | 'interval' | 'weekdays'>;
      impliedTime?: ClockTime;
    };

export type CaptureToken = TextRange & TokenValue;

export type TokenCandidate = CaptureToken & {
  /**
   * What the surrounding text must provide for the candidate to be a token:
   * - `noFollowingNoun`: it must not read as a quantity of the next word.
   * - `adjacentDateOrTime`: a date, time or repeat must directly precede or follow it.
   */
  requirement?: 'noFollowingNoun' | 'adjacentDateOrTime';
  /** Set for a date that can describe the next word, as in "Sunday lunch". */
  canModifyNoun?: boolean;
};

export type DateCandidate = Extract<TokenCandidate, { kind: 'date' }>;

export interface ScanInput {
  text: string;
  today: LocalDate;
  dateOrder: DateOrder;
  projectTitles: readonly string[];
  contextNames: readonly string[];
}

/** Matches a token that begins exactly at `start`. */
export type TokenMatcher = (input: ScanInput, start: number) => TokenCandidate | undefined;

export function findToken<Kind extends CaptureToken['kind']>(
  tokens: readonly CaptureToken[],
  kind: Kind,
): Extract<CaptureToken, { kind: Kind }> | undefined {
  return tokens.find(
    (token): token is Extract<CaptureToken, { kind: Kind }> => token.kind === kind,
  );
}
