import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import type { TimeSlot } from '@Domain/Tasks/timeSlot';
import { toClockTime, toInstant, toLocalDate, type ClockTime } from '@Domain/Time/instant';
import {
  createIntervalFromDuration,
  createIntervalFromTimes,
  getDurationMin,
} from '@Domain/Time/interval';
import type { LocalDate } from '@Domain/Time/localDate';

import { DateRow } from './DateRow';
import { DurationChips } from './DurationChips';
import { FormField } from './FormField';
import { TimeRow } from './TimeRow';

interface TimeSlotFieldsProps {
  timeSlot: TimeSlot;
  onChange: (timeSlot: TimeSlot) => void;
}

export function TimeSlotFields({ timeSlot, onChange }: TimeSlotFieldsProps): ReactNode {
  const date = toLocalDate(timeSlot.start);
  const startTime = toClockTime(timeSlot.start);
  const durationMin = getDurationMin(timeSlot);

  function moveStart(newDate: LocalDate, newStartTime: ClockTime): void {
    onChange(createIntervalFromDuration(toInstant(newDate, newStartTime), durationMin));
  }

  return (
    <>
      <ListGroup>
        <DateRow
          title="Date"
          icon="calendar-clear-outline"
          date={date}
          onChange={(newDate) => moveStart(newDate, startTime)}
        />
        <TimeRow
          title="Starts"
          icon="time-outline"
          time={startTime}
          onChange={(time) => moveStart(date, time)}
        />
        <TimeRow
          title="Ends"
          subtitle={toLocalDate(timeSlot.end) === date ? undefined : 'The next day'}
          icon="stop-circle-outline"
          time={toClockTime(timeSlot.end)}
          onChange={(endTime) => onChange(createIntervalFromTimes(date, startTime, endTime))}
        />
      </ListGroup>
      <FormField label="Length">
        <DurationChips
          selectedMin={durationMin}
          onSelect={(newDurationMin) =>
            onChange(createIntervalFromDuration(timeSlot.start, newDurationMin))
          }
        />
      </FormField>
    </>
  );
}
