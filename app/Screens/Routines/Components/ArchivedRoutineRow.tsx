import type { ReactNode } from 'react';

import { TextButton } from '@Components/Base/TextButton';
import { RoutineCard } from '@Components/Routines/RoutineCard';
import type { Routine } from '@Domain/Routines/routine';
import { useRoutineActions } from '@Hooks/useRoutineActions';

export function ArchivedRoutineRow({ routine }: { routine: Routine }): ReactNode {
  const { restoreRoutine } = useRoutineActions();
  return (
    <RoutineCard routine={routine} statusLabel="Archived">
      <TextButton
        label="Restore"
        aria-label={`Restore ${routine.title}`}
        onPress={() => restoreRoutine(routine)}
      />
    </RoutineCard>
  );
}
