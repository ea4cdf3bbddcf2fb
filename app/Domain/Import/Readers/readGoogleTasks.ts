import { z } from 'zod';

import { quoteTitle } from '@Domain/Text/quoteTitle';
import { HOUR_MS } from '@Domain/Time/instant';
import { toUtcDate } from '@Domain/Time/localDate';

import type { ImportContent, ImportedList } from '../importedList';
import { buildImportedTask } from '../importedTask';
import { createMalformedFileError, ImportFileError } from '../importFileError';
import { nestSubtasks, type TaskNode } from '../nestSubtasks';
import { parseDateText } from '../parseDateText';
import { resolveDueFields, resolveInstant, type DueFields } from '../sourceDate';

const googleTaskSchema = z.object({
  id: z.string().nullish(),
  parent: z.string().nullish(),
  title: z.string().nullish(),
  notes: z.string().nullish(),
  status: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['needsaction', 'completed']))
    .nullish(),
  due: z.string().nullish(),
  completed: z.string().nullish(),
  deleted: z.boolean().nullish(),
  starred: z.boolean().nullish(),
  links: z.array(z.object({ link: z.string().nullish() })).nullish(),
});

const googleListSchema = z.object({
  id: z.string().nullish(),
  title: z.string().nullish(),
  items: z.array(googleTaskSchema).nullish(),
});

const signatureSchema = z.object({ kind: z.literal('tasks#taskLists') });
const takeoutSchema = z.object({ items: z.array(googleListSchema).default([]) });

type GoogleTask = z.infer<typeof googleTaskSchema>;

function readDue({ due, title }: GoogleTask): DueFields {
  if (!due) return {};
  const sourceDate = parseDateText(due);
  if (!sourceDate) {
    throw new ImportFileError(
      'invalidValue',
      `The task ${quoteTitle(title ?? '')} is due ${quoteTitle(due)}, which isn’t a date.`,
    );
  }
  // Google writes a date without a time as UTC midnight.
  const instant = resolveInstant(sourceDate);
  return instant % (24 * HOUR_MS) === 0
    ? { due: toUtcDate(instant) }
    : resolveDueFields(sourceDate);
}

function readNode(googleTask: GoogleTask): TaskNode {
  const { id, parent, title, notes, status, completed, starred, links } = googleTask;
  const completionDate = parseDateText(completed ?? '');
  const task = buildImportedTask({
    sourceKey: id ?? title ?? '',
    title: title ?? '',
    notes: notes ?? '',
    flagged: starred === true,
    // A reopened task keeps its completion time, so only the status decides.
    isCompleted: status === 'completed',
    completedAt: completionDate && resolveInstant(completionDate),
    details: { Link: links?.map(({ link }) => link).join(' ') },
    ...readDue(googleTask),
  });
  return { id: task.sourceKey, parentId: parent ?? undefined, task };
}

/** Reads Tasks.json of Google Takeout. Returns `undefined` if `json` is something else. */
export function readGoogleTasks(json: unknown): ImportContent | undefined {
  if (!signatureSchema.safeParse(json).success) return undefined;
  const googleLists = takeoutSchema.safeParse(json).data?.items;
  if (!googleLists) throw createMalformedFileError('Google Tasks data');

  const lists = googleLists.map(({ id, title, items }): ImportedList => ({
    source: 'googleTasks',
    listId: id ?? undefined,
    title: title ?? '',
    tasks: nestSubtasks((items ?? []).filter((task) => !task.deleted).map(readNode)),
  }));
  const deletedTasks = googleLists
    .flatMap(({ items }) => items ?? [])
    .filter((task) => task.deleted);
  return { lists, omissions: deletedTasks.map(() => 'deleted') };
}
