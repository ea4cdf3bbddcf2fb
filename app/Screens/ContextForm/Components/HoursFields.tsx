import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { FormField } from '@Components/Form/FormField';
import { SwitchRow } from '@Components/Form/SwitchRow';
import { TimeRow } from '@Components/Form/TimeRow';
import { WeekdayChips } from '@Components/Form/WeekdayChips';
import { toggleItem } from '@Domain/Collections/toggleItem';
import {
  DEFAULT_AVAILABILITY_WINDOW,
  validateAvailabilityWindow,
} from '@Domain/Contexts/availabilityWindow';
import type { AvailabilityWindow } from '@Domain/Contexts/context';
import { useIsPro } from '@Hooks/useIsPro';
import { useProGate } from '@Hooks/useProGate';

interface HoursFieldsProps {
  hours: AvailabilityWindow | undefined;
  onChange: (hours: AvailabilityWindow | undefined) => void;
}

/** Setting or changing hours requires Pro. Removing them does not. */
export function HoursFields({ hours, onChange }: HoursFieldsProps): ReactNode {
  const isPro = useIsPro();
  const requirePro = useProGate();
  const errors = hours && validateAvailabilityWindow(hours);

  function updateHours(patch: Partial<AvailabilityWindow>): void {
    requirePro('planning', () => onChange({ ...DEFAULT_AVAILABILITY_WINDOW, ...hours, ...patch }));
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Only at certain hours"
          subtitle={isPro ? 'For Plan Your Day' : 'For Plan Your Day, with Pro'}
          icon={isPro ? 'time-outline' : 'lock-closed-outline'}
          isOn={hours !== undefined}
          onChange={(isOn) => (isOn ? updateHours({}) : onChange(undefined))}
        />
      </ListGroup>
      {hours && (
        <>
          <FormField label="Days" errorMessage={errors?.weekdays}>
            <WeekdayChips
              selectedWeekdays={hours.weekdays}
              onPressWeekday={(weekday) =>
                updateHours({ weekdays: toggleItem(hours.weekdays, weekday) })
              }
            />
          </FormField>
          <FormField label="Hours" errorMessage={errors?.endTime}>
            <ListGroup>
              <TimeRow
                title="From"
                time={hours.startTime}
                onChange={(startTime) => updateHours({ startTime })}
              />
              <TimeRow
                title="Until"
                time={hours.endTime}
                onChange={(endTime) => updateHours({ endTime })}
              />
            </ListGroup>
          </FormField>
        </>
      )}
    </>
  );
}
