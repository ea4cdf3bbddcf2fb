import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { DurationChips } from '@Components/Form/DurationChips';
import { FormField } from '@Components/Form/FormField';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { PlanningHoursFields } from '@Components/Planning/PlanningHoursFields';
import { useSheet } from '@Contexts/SheetContext';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useSettings, useSettingsUpdater } from '@Hooks/useSettings';

export function PlanningSettingsSheet(): ReactNode {
  const navigation = useAppNavigation();
  const { closeSheet } = useSheet();
  const settings = useSettings();
  const updateSettings = useSettingsUpdater();

  function openContexts(): void {
    closeSheet();
    navigation.navigate('Contexts');
  }

  return (
    <>
      <SheetHeader title="Planning" />
      <PlanningHoursFields />
      <FormField label="Tasks without an estimate take">
        <DurationChips
          selectedMin={settings.defaultEstimateMin}
          onSelect={(defaultEstimateMin) => updateSettings({ defaultEstimateMin })}
        />
      </FormField>
      <ListGroup>
        <ListRow
          title="Hours per context"
          subtitle="Keep calls to office hours, for example"
          icon="at"
          onPress={openContexts}
        />
      </ListGroup>
    </>
  );
}
