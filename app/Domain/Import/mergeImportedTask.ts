import type { Task, TaskPatch } from '@Domain/Tasks/task';

import type { ImportSource } from './importedList';

/** What the source said at one import: the task's fields, and the values that they came from. */
export type SourceSnapshot = TaskPatch & {
  source: ImportSource;
  matchKey: string;
  listTitle: string;
  contextNames: string[];
  dateText?: string;
  isCompleted: boolean;
};

interface MergeRule {
  /** The source has changed if this value has. */
  sourceField: keyof SourceSnapshot;
  /** These are updated together, unless the user has edited one of them. */
  taskFields: (keyof TaskPatch)[];
}

const DIRECT_FIELDS = [
  'title',
  'notes',
  'due',
  'deferUntil',
  'estimateMin',
  'flagged',
  'recurrence',
  'checklist',
  'assigneeName',
  'followUpDate',
] as const;

const MERGE_RULES: readonly MergeRule[] = [
  ...DIRECT_FIELDS.map((field) => ({ sourceField: field, taskFields: [field] })),
  { sourceField: 'start', taskFields: ['start', 'end', 'reminderOffsetMin'] },
  { sourceField: 'estimateMin', taskFields: ['start', 'end'] },
  { sourceField: 'contextNames', taskFields: ['contextIds'] },
  { sourceField: 'listTitle', taskFields: ['projectId'] },
];

const MERGED_FIELDS = MERGE_RULES.flatMap((rule) => rule.taskFields);
const SCHEDULE_FIELDS: readonly string[] = ['due', 'deferUntil', 'start', 'end', 'recurrence'];

function isSameValue(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Merges three ways, with the previous snapshot as the base. `patch` has the fields that changed at
 * the source and that the user has not edited.
 */
export function mergeImportedTask(
  storedTask: Task,
  snapshot: SourceSnapshot,
): { patch: TaskPatch; sourceSnapshot: Task['sourceSnapshot'] } {
  const base = storedTask.sourceSnapshot ?? {};
  // "Tomorrow" resolves to another date on a later day, although the source has not changed.
  const hasSameDateText = snapshot.dateText !== undefined && snapshot.dateText === base.dateText;
  const changedRules = MERGE_RULES.filter(
    ({ sourceField, taskFields }) =>
      !isSameValue(snapshot[sourceField], base[sourceField]) &&
      !(hasSameDateText && taskFields.some((field) => SCHEDULE_FIELDS.includes(field))),
  );
  const patchedFields = changedRules
    .filter(({ taskFields }) =>
      taskFields.every((field) => isSameValue(storedTask[field], base[field])),
    )
    .flatMap((rule) => rule.taskFields)
    .filter((field) => !isSameValue(storedTask[field], snapshot[field]));

  // Derived values, such as the end of a slot, keep their base until their source changes.
  const changedFields = changedRules.flatMap((rule) => rule.taskFields);
  const retainedFields = MERGED_FIELDS.filter((field) => !changedFields.includes(field));
  return {
    patch: Object.fromEntries(patchedFields.map((field) => [field, snapshot[field]])),
    sourceSnapshot: {
      ...snapshot,
      ...Object.fromEntries(retainedFields.map((field) => [field, base[field]])),
    },
  };
}
