import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { StepperRow } from '@Components/Form/StepperRow';
import { getDefaultPlan, PLAN_FIELDS } from '@Domain/Focus/focusPlan';
import { useSettings, useSettingsUpdater } from '@Hooks/useSettings';

import { PLAN_FIELD_LABELS } from './planFieldLabels';

export function FocusSettingsSection(): ReactNode {
  const plan = getDefaultPlan(useSettings());
  const updateSettings = useSettingsUpdater();
  return (
    <>
      <SectionHeader title="Focus" />
      <ListGroup>
        {PLAN_FIELD_LABELS.map(({ name, label, icon, unit }) => {
          const { settingName, ...limits } = PLAN_FIELDS[name];
          return (
            <StepperRow
              key={name}
              {...limits}
              title={label}
              icon={icon}
              value={plan[name]}
              formatValue={(value) => (unit ? `${value} ${unit}` : String(value))}
              onChange={(value) => updateSettings({ [settingName]: value })}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
