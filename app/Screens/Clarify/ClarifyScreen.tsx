import type { ReactNode } from 'react';

import { useAnnouncement } from '@Hooks/useAnnouncement';
import { useRowHighlight } from '@Hooks/useListPane';
import type { ScreenProps } from '@Types/navigation';

import { ClarifyItem } from './Components/ClarifyItem';
import { ClarifySummary } from './Components/ClarifySummary';
import { useClarifyQueue } from './hooks/useClarifyQueue';

export function ClarifyScreen({ route }: ScreenProps<'Clarify'>): ReactNode {
  const queue = useClarifyQueue(route.params?.firstTaskId);
  const task = queue.currentTask;
  useRowHighlight(task?.id);
  useAnnouncement(task && `Item ${queue.position} of ${queue.itemCount}`);
  return task ? (
    <ClarifyItem key={task.id} task={task} queue={queue} />
  ) : (
    <ClarifySummary queue={queue} />
  );
}
