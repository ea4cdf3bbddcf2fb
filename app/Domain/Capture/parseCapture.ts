import { findTitleEnd } from '@Domain/Tasks/taskText';
import type { DateOrder } from '@Domain/Time/dateFormatter';
import { toLocalDate, type Instant } from '@Domain/Time/instant';

import { findToken, type CaptureToken, type TextRange } from './captureToken';
import { removeTokens } from './removeTokens';
import { resolveSchedule, type CaptureSchedule } from './resolveSchedule';
import { scanTokens } from './scanTokens';

export interface ParseCaptureOptions {
  now: Instant;
  dateOrder: DateOrder;
  projectTitles: readonly string[];
  /** Existing names, which match even if they contain digits or punctuation, such as "5min". */
  contextNames?: readonly string[];
  defaultEstimateMin: number;
  /** Ranges of removed chips. A token that overlaps one stays text. */
  ignoredRanges?: readonly TextRange[];
  /** If set, the name of a project that does not exist stays text. */
  isProjectLimitReached?: boolean;
}

export interface ParsedCapture extends CaptureSchedule {
  title: string;
  /** The text after the first line or the title length limit. It is not parsed. */
  notes: string;
  contextNames: string[];
  projectTitle: string | null;
  /** The text names a new project, which `isProjectLimitReached` prevents. */
  hasRejectedProject: boolean;
  tokens: CaptureToken[];
}

export function parseCapture(text: string, options: ParseCaptureOptions): ParsedCapture {
  const { now, dateOrder, projectTitles, defaultEstimateMin, ignoredRanges = [] } = options;
  const titleEnd = findTitleEnd(text);
  const titleText = text.slice(0, titleEnd);
  const scannedTokens = scanTokens(
    {
      text: titleText,
      today: toLocalDate(now),
      dateOrder,
      projectTitles,
      contextNames: options.contextNames ?? [],
    },
    ignoredRanges,
  );
  const allowedTokens = scannedTokens.filter(
    (token) => !(options.isProjectLimitReached && token.kind === 'project' && token.isNew),
  );
  const titleWithoutTokens = removeTokens(titleText, allowedTokens);
  // Text that consists only of tokens is the title.
  const tokens = titleWithoutTokens === '' ? [] : allowedTokens;
  const contextNames = tokens
    .filter((token) => token.kind === 'context')
    .map((token) => token.name)
    .filter((name, index, names) => names.indexOf(name) === index);
  const title = titleWithoutTokens || titleText.trim();
  const { due, start, end, estimateMin, recurrence } = resolveSchedule(
    { text: titleText, title, tokens },
    now,
    defaultEstimateMin,
  );
  return {
    title,
    notes: text.slice(titleEnd).trim(),
    contextNames,
    projectTitle: findToken(tokens, 'project')?.title ?? null,
    hasRejectedProject: allowedTokens.length < scannedTokens.length,
    tokens,
    due,
    start,
    end,
    estimateMin,
    recurrence,
  };
}
