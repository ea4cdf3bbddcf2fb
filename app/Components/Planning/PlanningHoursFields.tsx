import { useState, type ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { FormField } from '@Components/Form/FormField';
import { TimeRow } from '@Components/Form/TimeRow';
import type { PlanningHours } from '@Domain/Agenda/freeTime';
import { validatePlanningHours } from '@Domain/Planning/planningHours';
import { useSettings, useSettingsUpdater } from '@Hooks/useSettings';

/** Saves valid hours at once. Invalid hours stay on screen with their error until corrected. */
export function PlanningHoursFields(): ReactNode {
  const { planningStartTime, planningEndTime } = useSettings();
  const updateSettings = useSettingsUpdater();
  const [invalidHours, setInvalidHours] = useState<PlanningHours>();
  const hours = invalidHours ?? { planningStartTime, planningEndTime };

  function updateHours(patch: Partial<PlanningHours>): void {
    const newHours = { ...hours, ...patch };
    const isValid = validatePlanningHours(newHours) === undefined;
    setInvalidHours(isValid ? undefined : newHours);
    if (isValid) updateSettings(newHours);
  }

  return (
    <FormField label="Planning hours" errorMessage={validatePlanningHours(hours)}>
      <ListGroup>
        <TimeRow
          title="Day starts"
          subtitle="When planning ahead"
          icon="sunny-outline"
          time={hours.planningStartTime}
          onChange={(time) => updateHours({ planningStartTime: time })}
        />
        <TimeRow
          title="Day ends"
          subtitle="Nothing is planned later"
          icon="moon-outline"
          time={hours.planningEndTime}
          onChange={(time) => updateHours({ planningEndTime: time })}
        />
      </ListGroup>
    </FormField>
  );
}
