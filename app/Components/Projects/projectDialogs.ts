import type { DialogRequest } from '@Contexts/DialogContext';
import type { Project } from '@Domain/Projects/project';
import type { ProjectClosure } from '@Domain/Projects/projectCommands';
import { formatCount } from '@Domain/Text/formatCount';
import { quoteTitle } from '@Domain/Text/quoteTitle';

export function createClosureDialog(
  project: Project,
  status: ProjectClosure['status'],
  remainingCount: number,
): DialogRequest<ProjectClosure['remainingTaskStatus']> {
  const pronoun = remainingCount === 1 ? 'it' : 'them';
  return {
    title: `${status === 'completed' ? 'Complete' : 'Drop'} ${quoteTitle(project.title)}?`,
    message: `This project still has ${formatCount(remainingCount, 'open task')}.`,
    actions: [
      status === 'completed'
        ? { value: 'done', label: `Complete ${pronoun} too` }
        : { value: 'trashed', label: `Move ${pronoun} to Trash`, isDestructive: true },
      { value: 'inbox', label: `Move ${pronoun} to the Inbox` },
    ],
  };
}

export function createDeletionDialog(
  project: Project,
  openTaskCount: number,
): DialogRequest<'delete'> {
  const openTaskText =
    openTaskCount === 0
      ? 'It has no open tasks.'
      : `Its ${formatCount(openTaskCount, 'open task')} will move to the Inbox.`;
  return {
    title: `Delete ${quoteTitle(project.title)}?`,
    message: `${openTaskText} Completed tasks stay in the Logbook.`,
    actions: [{ value: 'delete', label: 'Delete', isDestructive: true }],
  };
}
