import type { AccentName } from '@Constants/palette';
import { buildDayAgendas } from '@Domain/Agenda/dayAgenda';
import { selectTodayTasks } from '@Domain/Agenda/todayTasks';
import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import type { FocusSession } from '@Domain/Focus/focusSession';
import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RoutineSummary } from '@Domain/Routines/routineSummary';
import { createDateFormatter, type LocalePreferences } from '@Domain/Time/dateFormatter';
import { toLocalDate, type Instant } from '@Domain/Time/instant';
import { addDays, type DateRange } from '@Domain/Time/localDate';

import { buildAgendaContent } from './agendaContent';
import { buildFocusCountdown } from './focusCountdown';
import { buildRoutineContent, listRoutineOptions } from './routineContent';
import type { Snapshot, SnapshotDay } from './snapshot';
import { CAPTURE_LINK, PRO_NOTICE, STALE_NOTICE, WATCH_LABELS } from './snapshotLabels';
import { buildSnapshotPalette } from './snapshotPalette';

/** A snapshot from Friday lasts through Monday. */
const DAY_COUNT = 4;

interface SnapshotInputs {
  now: Instant;
  locale: LocalePreferences;
  accent: AccentName;
  isPro: boolean;
  records: OpenRecords;
  /** Must cover `getSnapshotRange(now)`. */
  events: readonly CalendarEvent[];
  hasCalendarFailed: boolean;
  routineSummaries: readonly RoutineSummary[];
  focusSession: FocusSession | undefined;
  appliedCommandIds: string[];
}

export function getSnapshotRange(now: Instant): DateRange {
  const startDate = toLocalDate(now);
  return { startDate, endDate: addDays(startDate, DAY_COUNT - 1) };
}

export function findSnapshotDay({ days }: Snapshot, now: Instant): SnapshotDay | undefined {
  return days.find((day) => day.start <= now && now < day.end);
}

export function buildSnapshot(inputs: SnapshotInputs): Snapshot {
  const { now, locale, isPro, records, events, routineSummaries, focusSession } = inputs;
  const range = getSnapshotRange(now);
  const palette = buildSnapshotPalette(inputs.accent);
  const days = buildDayAgendas(range, { ...records, events }).map((agenda) => ({
    ...agenda.dayInterval,
    ...buildAgendaContent({
      agenda,
      todayTasks: selectTodayTasks(records, agenda.date),
      hasCalendarFailed: inputs.hasCalendarFailed,
      dateFormatter: createDateFormatter(locale, agenda.date),
      taskColor: palette.accentText,
      now,
    }),
    ...buildRoutineContent(isPro ? routineSummaries : [], agenda.date),
  }));
  const focusTask = focusSession?.taskId ? records.tasks.get(focusSession.taskId) : undefined;
  const dateFormatter = createDateFormatter(locale, range.startDate);
  return {
    palette,
    days,
    staleNotice: STALE_NOTICE,
    proNotice: isPro ? undefined : PRO_NOTICE,
    captureLink: CAPTURE_LINK,
    watchLabels: WATCH_LABELS,
    routineOptions: listRoutineOptions(routineSummaries),
    countdown: focusSession && buildFocusCountdown(focusSession, focusTask?.title, dateFormatter),
    appliedCommandIds: inputs.appliedCommandIds,
  };
}
