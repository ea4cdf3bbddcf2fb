import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { PropertyRow } from '@Components/Form/PropertyRow';
import { DurationSheet } from '@Components/Pickers/DurationSheet';
import { OptionSheet, type Option } from '@Components/Pickers/OptionSheet';
import { formatWeekday, type DateOrder } from '@Domain/Time/dateFormatter';
import { formatDuration } from '@Domain/Time/formatDuration';
import { listWeekdays } from '@Domain/Time/localDate';
import { useSettings, useSettingsUpdater } from '@Hooks/useSettings';
import { useLocalePreferences } from '@Hooks/useTime';

const DATE_ORDER_OPTIONS: Record<DateOrder, Option<DateOrder>> = {
  dayFirst: { value: 'dayFirst', label: 'Day/month', description: 'Typing 4/5 means 4 May' },
  monthFirst: { value: 'monthFirst', label: 'Month/day', description: 'Typing 4/5 means April 5' },
};

export function TasksSection(): ReactNode {
  const { defaultEstimateMin, dateOrder = 'dayFirst', reviewWeekday } = useSettings();
  const updateSettings = useSettingsUpdater();
  const { firstWeekday } = useLocalePreferences();
  const weekdayOptions = listWeekdays(firstWeekday).map((weekday) => ({
    value: weekday,
    label: formatWeekday(weekday),
  }));
  return (
    <>
      <SectionHeader title="Tasks" />
      <ListGroup>
        <PropertyRow
          title="Default duration"
          icon="hourglass-outline"
          value={formatDuration(defaultEstimateMin)}
          sheet={
            <DurationSheet
              title="Default duration"
              selectedMin={defaultEstimateMin}
              onSelect={(value) => updateSettings({ defaultEstimateMin: value })}
            />
          }
        />
        <PropertyRow
          title="Date order"
          icon="swap-horizontal"
          value={DATE_ORDER_OPTIONS[dateOrder].label}
          sheet={
            <OptionSheet
              title="Date order"
              options={Object.values(DATE_ORDER_OPTIONS)}
              selectedValue={dateOrder}
              onSelect={(value) => updateSettings({ dateOrder: value })}
            />
          }
        />
        <PropertyRow
          title="Review day"
          icon="checkmark-done"
          value={formatWeekday(reviewWeekday)}
          sheet={
            <OptionSheet
              title="Review day"
              options={weekdayOptions}
              selectedValue={reviewWeekday}
              onSelect={(value) => updateSettings({ reviewWeekday: value })}
            />
          }
        />
      </ListGroup>
    </>
  );
}
