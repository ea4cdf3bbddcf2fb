import { MAX_TITLE_LENGTH } from '@Constants/limits';
import { UserFacingError } from '@Domain/Errors/userFacingError';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import { formatCount } from '@Domain/Text/formatCount';

import type { ChecklistItem, Task } from './task';
import { updateTask } from './taskCommands';

const MAX_CHECKLIST_ITEM_COUNT = 200;

/** Returns a message if a line of `text` exceeds `MAX_TITLE_LENGTH`. */
export function validateChecklistText(text: string): string | undefined {
  return text.split('\n').some((line) => line.length > MAX_TITLE_LENGTH)
    ? `A step holds up to ${formatCount(MAX_TITLE_LENGTH, 'character')}.`
    : undefined;
}

/** Formats as "2/4". */
export function formatChecklistProgress(checklist: readonly ChecklistItem[]): string {
  return `${checklist.filter((item) => item.isCompleted).length}/${checklist.length}`;
}

/**
 * Adds one item per non-blank line of `text`.
 * @throws UserFacingError if the checklist would exceed `MAX_CHECKLIST_ITEM_COUNT`.
 */
export function addChecklistItems(
  task: Task,
  text: string,
  { createId }: CommandContext,
): RecordChange[] {
  const newItems = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map((title) => ({ id: createId(), title, isCompleted: false }));
  if (newItems.length === 0) return [];
  const checklist = [...(task.checklist ?? []), ...newItems];
  if (checklist.length > MAX_CHECKLIST_ITEM_COUNT)
    throw new UserFacingError(`A checklist holds up to ${MAX_CHECKLIST_ITEM_COUNT} steps.`);
  return updateTask(task, { checklist });
}

export function updateChecklistItem(
  task: Task,
  itemId: string,
  patch: Partial<Omit<ChecklistItem, 'id'>>,
): RecordChange[] {
  return updateTask(task, {
    checklist: task.checklist?.map((item) => (item.id === itemId ? { ...item, ...patch } : item)),
  });
}

export function removeChecklistItem(task: Task, itemId: string): RecordChange[] {
  return updateTask(task, { checklist: task.checklist?.filter((item) => item.id !== itemId) });
}
