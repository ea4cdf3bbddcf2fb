import type { ReactNode } from 'react';

import { IconButton } from '@Components/Base/IconButton';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { GroupedList } from '@Components/Layout/GroupedList';
import { Screen } from '@Components/Layout/Screen';
import { RoutineRow } from '@Components/Routines/RoutineRow';
import { useRoutineSummaries } from '@Hooks/useRoutineSummaries';
import type { ScreenProps } from '@Types/navigation';

import { ArchivedRoutineRow } from './Components/ArchivedRoutineRow';
import { OverviewHeatmap } from './Components/OverviewHeatmap';
import { useRoutineSections, type RoutineListItem } from './hooks/useRoutineSections';

const SEEDLING_DRAWING: Drawing = {
  shapes: [
    'M54 96h44l-5 23q-1 5-6 5H65q-5 0-6-5z',
    'M76 76C56 78 42 68 40 50c20-2 34 6 36 26z',
    'M76 62c-2-18 6-30 22-33 3 18-4 31-22 33z',
  ],
  lines: ['M76 62v34'],
  accentLines: ['M48 96h56'],
  badgeIcon: 'repeat',
};

function getItemKey({ routine }: RoutineListItem): string {
  return routine.id;
}

function renderItem(item: RoutineListItem): ReactNode {
  return 'currentDay' in item ? (
    <RoutineRow summary={item} />
  ) : (
    <ArchivedRoutineRow routine={item.routine} />
  );
}

export function RoutinesScreen({ navigation }: ScreenProps<'Routines'>): ReactNode {
  const summaries = useRoutineSummaries();
  const sections = useRoutineSections(summaries);
  const openForm = (): void => navigation.navigate('RoutineForm');
  return (
    <Screen
      title="Routines"
      captureButton="header"
      actions={<IconButton icon="add" label="New routine" onPress={openForm} />}
    >
      <GroupedList
        sections={sections}
        getItemKey={getItemKey}
        renderItem={renderItem}
        hasSeparateCards
        header={summaries.length > 0 ? <OverviewHeatmap summaries={summaries} /> : undefined}
        emptyState={
          <EmptyState
            drawing={SEEDLING_DRAWING}
            title="Start small"
            message="Pick one thing to do, count, time or avoid, and watch the streak grow."
            action={{ label: 'Add a routine', onPress: openForm }}
          />
        }
      />
    </Screen>
  );
}
