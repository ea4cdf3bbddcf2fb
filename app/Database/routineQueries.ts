import { roundAmount } from '@Domain/Routines/amount';
import type { DailyTotals, RoutineLog } from '@Domain/Routines/routineLog';
import type { DateRange, LocalDate } from '@Domain/Time/localDate';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

import { queryRecords } from './recordQueries';

const ROUTINE_CONDITION = 'WHERE is_deleted = 0 AND routine_id = ?';

export function readDailyTotals(
  database: SqlDatabase,
  routineId: string,
  { startDate, endDate }: DateRange,
): DailyTotals {
  // One JSON value is several times faster to transfer from SQLite than one row per date.
  const [result] = database.queryRows<{ totals: string }>(
    `SELECT json_group_array(json_array(date, total, skip_count)) AS totals FROM (
       SELECT date, TOTAL(value) AS total, SUM(is_skipped) AS skip_count FROM routine_log
       ${ROUTINE_CONDITION} AND date BETWEEN ? AND ? GROUP BY date
     )`,
    [routineId, startDate, endDate],
  );
  const totals = JSON.parse(result?.totals ?? '[]') as [LocalDate, number, number][];
  return new Map(
    totals.map(([date, total, skipCount]) => [
      date,
      { value: roundAmount(total), isSkipped: skipCount > 0 },
    ]),
  );
}

export function readFirstLogDate(database: SqlDatabase, routineId: string): LocalDate | undefined {
  return database.queryRows<{ date: LocalDate }>(
    `SELECT date FROM routine_log ${ROUTINE_CONDITION} ORDER BY date LIMIT 1`,
    [routineId],
  )[0]?.date;
}

export function readRoutineLogs(database: SqlDatabase, routineId: string): RoutineLog[] {
  return queryRecords(database, 'routineLog', ROUTINE_CONDITION, [routineId]);
}

export function readLogsOnDate(
  database: SqlDatabase,
  routineId: string,
  date: LocalDate,
): RoutineLog[] {
  return queryRecords(database, 'routineLog', `${ROUTINE_CONDITION} AND date = ?`, [
    routineId,
    date,
  ]);
}
