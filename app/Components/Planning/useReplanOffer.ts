import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@Contexts/RuntimeContext';
import { useToast } from '@Contexts/ToastContext';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { listOverlapKeys, omitAcceptedOverlaps } from '@Domain/Planning/acceptedOverlaps';
import { selectReplanTasks } from '@Domain/Planning/replan';
import { formatCount } from '@Domain/Text/formatCount';
import { useRecords } from '@Hooks/useRecords';
import { useCurrentMinute } from '@Hooks/useTime';

interface ReplanOffer {
  taskIds: string[];
  message: string;
  /** Set if every task of the offer is there because of an overlap. */
  acceptOverlaps?: () => void;
}

/** Returns `undefined` if no task of `agenda`'s day needs a new time. */
export function useReplanOffer(agenda: DayAgenda): ReplanOffer | undefined {
  const { acceptedOverlapsStore } = useRuntime();
  const showToast = useToast();
  const now = useCurrentMinute();
  const tasks = useRecords((records) => records.tasks);
  const { overlapKeys } = useStore(acceptedOverlapsStore);
  const { missedTasks, conflictingTasks } = useMemo(
    () => selectReplanTasks(tasks, agenda, now),
    [tasks, agenda, now],
  );
  const taskIds = [
    ...missedTasks,
    ...omitAcceptedOverlaps(conflictingTasks, agenda, overlapKeys),
  ].map((task) => task.id);

  // Replacing the stored keys drops those of overlaps that have ended.
  function acceptOverlaps(): void {
    acceptedOverlapsStore.updateState({
      overlapKeys: conflictingTasks.flatMap((task) => listOverlapKeys(task, agenda)),
    });
    showToast({
      message: 'Kept as planned',
      action: { label: 'Undo', onPress: () => acceptedOverlapsStore.updateState({ overlapKeys }) },
    });
  }

  if (taskIds.length === 0) return undefined;
  if (missedTasks.length > 0)
    return {
      taskIds,
      message: `${formatCount(taskIds.length, 'task needs', 'tasks need')} a new time`,
    };
  const message = `${formatCount(taskIds.length, 'task clashes', 'tasks clash')} with your calendar`;
  return { taskIds, message, acceptOverlaps };
}
