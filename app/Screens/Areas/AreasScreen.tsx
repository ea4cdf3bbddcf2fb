import { useMemo, type ReactNode } from 'react';

import { NewAreaSheet } from '@Components/Areas/NewAreaSheet';
import { Button } from '@Components/Base/Button';
import { IconButton } from '@Components/Base/IconButton';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { GroupedList } from '@Components/Layout/GroupedList';
import { Screen } from '@Components/Layout/Screen';
import { useSheet } from '@Contexts/SheetContext';
import { selectAreas } from '@Domain/Areas/areaContents';
import { useRecords } from '@Hooks/useRecords';
import { useReorderAction } from '@Hooks/useReorderAction';

import { AreaRow } from './Components/AreaRow';

const LAYERS_DRAWING: Drawing = {
  shapes: ['M76 80l48 22-48 22-48-22z', 'M76 60l48 22-48 22-48-22z', 'M76 40l48 22-48 22-48-22z'],
  accentLines: ['M76 54l17 8-17 8-17-8z'],
  badgeIcon: 'heart',
};

export function AreasScreen(): ReactNode {
  const { showSheet } = useSheet();
  const areas = useRecords((records) => records.areas);
  const sortedAreas = useMemo(() => selectAreas(areas), [areas]);
  const createReorderAction = useReorderAction('areas');
  const reorderAction = createReorderAction('Areas', sortedAreas);

  return (
    <Screen
      title="Areas"
      actions={reorderAction && <IconButton icon="swap-vertical" {...reorderAction} />}
      footer={<Button label="New area" icon="add" onPress={() => showSheet(<NewAreaSheet />)} />}
    >
      <GroupedList
        sections={[{ key: 'areas', items: sortedAreas }]}
        getItemKey={(area) => area.id}
        renderItem={(area) => <AreaRow area={area} />}
        emptyState={
          <EmptyState
            drawing={LAYERS_DRAWING}
            title="No areas yet"
            message="Group your projects by the parts of life you look after, like Work, Home or Health."
          />
        }
      />
    </Screen>
  );
}
