import { z } from 'zod';

import { MAX_ESTIMATE_MIN, MAX_NOTES_LENGTH } from '@Constants/limits';
import { normalizeContextName } from '@Domain/Contexts/context';
import { splitTaskText, type TaskText } from '@Domain/Tasks/taskText';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { formatDuration } from '@Domain/Time/formatDuration';
import { instantSchema } from '@Domain/Time/instant';
import { localDateSchema, type LocalDate } from '@Domain/Time/localDate';

import type { ImportContent, ImportedList, OmissionReason } from './importedList';
import { joinParagraphs, type ImportedTask } from './importedTask';
import { ImportFileError } from './importFileError';

const rangeSchema = z.object({
  notes: z.string().max(MAX_NOTES_LENGTH),
  due: localDateSchema.optional(),
  deferUntil: localDateSchema.optional(),
  start: instantSchema.optional(),
  end: instantSchema.optional(),
  completedAt: instantSchema.optional(),
});

/** A repeat is deferred until its date. Daybraid's own export, which has ids, states the defer date. */
function resolveDeferDate({
  deferUntil,
  recurrence,
  recordId,
}: ImportedTask): LocalDate | undefined {
  return deferUntil ?? (recordId ? undefined : recurrence?.anchorDate);
}

function isTaskEmpty({ title, notes, checklist }: ImportedTask): boolean {
  return title.trim() === '' && notes === '' && checklist.length === 0;
}

function normalizeTask(task: ImportedTask): ImportedTask {
  const durationMin = Math.round(task.estimateMin ?? 0);
  const exceedsEstimateLimit = durationMin > MAX_ESTIMATE_MIN;
  const durationNote = exceedsEstimateLimit ? `Duration: ${formatDuration(durationMin)}` : '';
  return {
    ...task,
    ...splitTaskText({
      title: task.title.trim() || 'Untitled task',
      notes: joinParagraphs(task.notes, durationNote),
    }),
    deferUntil: resolveDeferDate(task),
    estimateMin: durationMin > 0 && !exceedsEstimateLimit ? durationMin : undefined,
    areaTitle: task.areaTitle && splitTaskText({ title: task.areaTitle, notes: '' }).title,
    contextNames: [...new Set(task.contextNames.map(normalizeContextName))].filter(Boolean),
    checklist: task.checklist.filter((item) => item.title.trim() !== ''),
  };
}

function normalizeListText(list: ImportedList): TaskText {
  const text = splitTaskText({
    title: list.title.trim() || 'Untitled list',
    notes: list.notes ?? '',
  });
  if (rangeSchema.safeParse({ ...text, due: list.due }).success) return text;
  throw new ImportFileError(
    'invalidValue',
    `The list ${quoteTitle(text.title)} has notes that are too long or an impossible due date.`,
  );
}

/** Applies the record limits to a reader's output, so that every task yields a valid record. */
export function normalizeContent(content: ImportContent): ImportContent {
  const omissions: OmissionReason[] = [...content.omissions];
  const lists = content.lists.map((list) => {
    const tasks: ImportedTask[] = [];
    for (const task of list.tasks) {
      const normalizedTask = normalizeTask(task);
      if (isTaskEmpty(task)) omissions.push('empty');
      else if (!rangeSchema.safeParse(normalizedTask).success) omissions.push('outOfRange');
      else tasks.push(normalizedTask);
    }
    return { ...list, ...normalizeListText(list), tasks };
  });
  return { lists, omissions };
}
