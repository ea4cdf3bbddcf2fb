import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { DateRow } from '@Components/Form/DateRow';
import { SegmentedControl } from '@Components/Form/SegmentedControl';
import { StepperRow } from '@Components/Form/StepperRow';
import { SwitchRow } from '@Components/Form/SwitchRow';
import { TimeRow } from '@Components/Form/TimeRow';
import { WeekdayChips } from '@Components/Form/WeekdayChips';
import { toggleItem } from '@Domain/Collections/toggleItem';
import { FREQUENCY_LABELS } from '@Domain/Recurrence/describeRecurrence';
import { supportsWeekdays } from '@Domain/Recurrence/editRecurrence';
import {
  FREQUENCIES,
  MAX_RECURRENCE_INTERVAL,
  type RecurrenceRule,
} from '@Domain/Recurrence/recurrence';
import { DEFAULT_START_TIME } from '@Domain/Tasks/timeSlot';
import { formatCount } from '@Domain/Text/formatCount';
import { getWeekday, type Weekday } from '@Domain/Time/localDate';

const FREQUENCY_OPTIONS = FREQUENCIES.map((value) => ({
  value,
  label: FREQUENCY_LABELS[value].adverb,
}));

interface RecurrenceFieldsProps {
  rule: RecurrenceRule;
  onChange: (patch: Partial<RecurrenceRule>) => void;
}

export function RecurrenceFields({ rule, onChange }: RecurrenceFieldsProps): ReactNode {
  const selectedWeekdays = rule.weekdays ?? [getWeekday(rule.anchorDate)];

  function toggleWeekday(weekday: Weekday): void {
    const weekdays = toggleItem(selectedWeekdays, weekday);
    if (weekdays.length > 0) onChange({ weekdays });
  }

  return (
    <>
      <SegmentedControl
        options={FREQUENCY_OPTIONS}
        selectedValue={rule.frequency}
        onSelect={(frequency) => onChange({ frequency })}
      />
      {supportsWeekdays(rule) && (
        <WeekdayChips selectedWeekdays={selectedWeekdays} onPressWeekday={toggleWeekday} />
      )}
      <ListGroup>
        <StepperRow
          title="Interval"
          value={rule.interval}
          minValue={1}
          maxValue={MAX_RECURRENCE_INTERVAL}
          formatValue={(interval) => formatCount(interval, FREQUENCY_LABELS[rule.frequency].unit)}
          onChange={(interval) => onChange({ interval })}
        />
        <DateRow
          title="Starting"
          date={rule.anchorDate}
          onChange={(anchorDate) => onChange({ anchorDate })}
        />
        <SwitchRow
          title="After completion"
          subtitle="Count from the day you finish it"
          isOn={rule.basis === 'completion'}
          onChange={(isOn) => onChange({ basis: isOn ? 'completion' : 'schedule' })}
        />
        <SwitchRow
          title="At a set time"
          isOn={rule.startTime !== undefined}
          onChange={(isOn) => onChange({ startTime: isOn ? DEFAULT_START_TIME : undefined })}
        />
        {rule.startTime !== undefined && (
          <TimeRow
            title="Time"
            time={rule.startTime}
            onChange={(startTime) => onChange({ startTime })}
          />
        )}
      </ListGroup>
    </>
  );
}
