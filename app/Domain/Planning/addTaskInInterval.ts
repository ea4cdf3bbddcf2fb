import type { OpenRecords } from '@Domain/Records/openRecords';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import { addTask } from '@Domain/Tasks/addTask';
import { createIntervalFromDuration, getDurationMin, type Interval } from '@Domain/Time/interval';

interface NewTaskFields {
  title: string;
  freeInterval: Interval;
  durationMin: number;
}

/** Creates a next action at the start of `freeInterval`, shortened to fit, with a reminder. */
export function addTaskInInterval(
  { title, freeInterval, durationMin }: NewTaskFields,
  records: OpenRecords,
  commandContext: CommandContext,
): RecordChange[] {
  const timeSlot = createIntervalFromDuration(
    freeInterval.start,
    Math.min(durationMin, getDurationMin(freeInterval)),
  );
  return addTask(
    { ...timeSlot, title, status: 'next', reminderOffsetMin: 0 },
    records,
    commandContext,
  );
}
