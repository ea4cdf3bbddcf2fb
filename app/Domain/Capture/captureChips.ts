import { CATEGORIES } from '@Constants/categories';
import type { IconName } from '@Constants/icons';
import type { ColorToken } from '@Constants/theme';
import { describeRecurrence } from '@Domain/Recurrence/describeRecurrence';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { formatDuration } from '@Domain/Time/formatDuration';
import { toLocalDate } from '@Domain/Time/instant';
import { addDays, type LocalDate } from '@Domain/Time/localDate';

import { findToken, type CaptureToken, type TextRange } from './captureToken';
import type { ParsedCapture } from './parseCapture';

interface CaptureChip {
  label: string;
  icon?: IconName;
  color: ColorToken;
  /** The tokens that become text again when the chip is removed. */
  ranges: TextRange[];
}

export const TOKEN_COLORS: Record<CaptureToken['kind'], ColorToken> = {
  date: CATEGORIES.event.color,
  time: CATEGORIES.event.color,
  recurrence: CATEGORIES.event.color,
  estimate: CATEGORIES.focus.color,
  context: CATEGORIES.context.color,
  project: CATEGORIES.project.color,
};

/** The date token and the time token share one chip. */
function createScheduleChips(
  { tokens, due, start, end }: ParsedCapture,
  today: LocalDate,
  formatter: DateFormatter,
): CaptureChip[] {
  const ranges = tokens.filter((token) => token.kind === 'date' || token.kind === 'time');
  const date = start === null ? due : toLocalDate(start);
  if (ranges.length === 0 || date === null) return [];
  const dateLabel =
    date <= addDays(today, 1)
      ? formatter.formatRelativeDate(date)
      : formatter.formatShortDate(date);
  const color = TOKEN_COLORS.date;
  if (start === null || end === null)
    return [{ label: dateLabel, icon: 'calendar-clear-outline', color, ranges }];
  const timeLabel = findToken(tokens, 'time')?.endTime
    ? formatter.formatTimeRange({ start, end })
    : formatter.formatTime(start);
  return [{ label: `${dateLabel} ${timeLabel}`, icon: 'time-outline', color, ranges }];
}

function createTokenChips(token: CaptureToken): CaptureChip[] {
  const chip = { color: TOKEN_COLORS[token.kind], ranges: [token] };
  switch (token.kind) {
    case 'context':
      return [{ ...chip, label: `@${token.name}` }];
    case 'project':
      return [{ ...chip, label: token.isNew ? `New project: ${token.title}` : token.title }];
    case 'estimate':
      return [{ ...chip, label: formatDuration(token.estimateMin), icon: 'hourglass-outline' }];
    case 'recurrence':
      return [{ ...chip, label: describeRecurrence(token.rule), icon: 'repeat' }];
    default:
      return [];
  }
}

export function createCaptureChips(
  capture: ParsedCapture,
  today: LocalDate,
  formatter: DateFormatter,
): CaptureChip[] {
  return [
    ...createScheduleChips(capture, today, formatter),
    ...capture.tokens.flatMap(createTokenChips),
  ];
}
