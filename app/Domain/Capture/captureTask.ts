import { ensureContexts } from '@Domain/Contexts/contextIndex';
import { buildProject, type Project } from '@Domain/Projects/project';
import { findOpenProjectByTitle } from '@Domain/Projects/selectOpenProjects';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { createLastOrder } from '@Domain/Records/order';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import { addTask } from '@Domain/Tasks/addTask';

import type { CaptureDraft } from './captureDraft';
import type { ParsedCapture } from './parseCapture';

function resolveProject(
  title: string,
  { projects }: OpenRecords,
  commandContext: CommandContext,
): Project {
  return (
    findOpenProjectByTitle(projects, title) ??
    buildProject({ title, order: createLastOrder(projects.values()) }, commandContext)
  );
}

/** Creates the Inbox task, and the contexts and project that it names if they are missing. */
export function captureTask(
  capture: ParsedCapture,
  { flagged, pickedDue }: Pick<CaptureDraft, 'flagged' | 'pickedDue'>,
  records: OpenRecords,
  commandContext: CommandContext,
): RecordChange[] {
  const { contextIds, changes } = ensureContexts(
    capture.contextNames,
    records.contexts,
    commandContext,
  );
  const project =
    capture.projectTitle === null
      ? undefined
      : resolveProject(capture.projectTitle, records, commandContext);
  if (project && !records.projects.has(project.id))
    changes.push({ type: 'project', record: project });
  const fields = {
    title: capture.title,
    notes: capture.notes,
    contextIds,
    projectId: project?.id,
    due: capture.due ?? pickedDue ?? undefined,
    start: capture.start ?? undefined,
    end: capture.end ?? undefined,
    estimateMin: capture.estimateMin ?? undefined,
    reminderOffsetMin: capture.start === null ? undefined : 0,
    recurrence: capture.recurrence ?? undefined,
    deferUntil: capture.recurrence?.anchorDate,
    flagged,
  };
  return [...changes, ...addTask(fields, records, commandContext)];
}
