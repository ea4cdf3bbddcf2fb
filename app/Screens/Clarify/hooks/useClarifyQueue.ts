import { useState } from 'react';

import { selectTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import type { Task } from '@Domain/Tasks/task';
import { useDoubleTapGuard } from '@Hooks/useDoubleTapGuard';
import { useRecords } from '@Hooks/useRecords';
import { useUndo } from '@Hooks/useUndo';
import type { Commit } from '@Store/commit';

/** Without `commit`, the item was skipped. */
interface Decision {
  taskId: string;
  commit?: Commit;
  isReversible: boolean;
}

export interface ClarifyQueue {
  /** `undefined` when every item has been clarified or skipped. */
  currentTask: Task | undefined;
  position: number;
  itemCount: number;
  skippedCount: number;
  canGoBack: boolean;
  /** True briefly after a decision, when a second tap would land on the following item. */
  isDoubleTap: () => boolean;
  recordDecision: (decision: Decision) => void;
  /** Undoes the last decision and returns to its item. */
  goBack: () => void;
}

/** The queue derives from the live Inbox, so it includes items that are captured meanwhile. */
export function useClarifyQueue(firstTaskId: string | undefined): ClarifyQueue {
  const undoCommit = useUndo();
  const tasks = useRecords((records) => records.tasks);
  const [decisions, setDecisions] = useState<Decision[]>([]);
  const { recordTap, isDoubleTap } = useDoubleTapGuard();
  const skippedIds = new Set(decisions.filter(({ commit }) => !commit).map(({ taskId }) => taskId));
  const pendingTasks = selectTasksByStatus(tasks, 'inbox').filter(
    (task) => !skippedIds.has(task.id),
  );
  const lastDecision = decisions.at(-1);

  return {
    currentTask: pendingTasks.find((task) => task.id === firstTaskId) ?? pendingTasks[0],
    position: decisions.length + 1,
    itemCount: decisions.length + pendingTasks.length,
    skippedCount: skippedIds.size,
    canGoBack: lastDecision?.isReversible ?? false,
    isDoubleTap,
    recordDecision(decision) {
      if (decision.commit) recordTap();
      setDecisions([...decisions, decision]);
    },
    goBack() {
      if (lastDecision?.commit) undoCommit(lastDecision.commit);
      setDecisions(decisions.slice(0, -1));
    },
  };
}
