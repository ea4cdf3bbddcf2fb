import { resolveContexts } from '@Domain/Contexts/contextIndex';
import { getTaskProject } from '@Domain/Tasks/availability';
import { describeTask, type MetadataField, type MetadataPart } from '@Domain/Tasks/describeTask';
import type { Task } from '@Domain/Tasks/task';
import { useRecordSelection } from '@Hooks/useRecords';
import { useDateFormatter, useToday } from '@Hooks/useTime';

export function useTaskMetadata(
  task: Task,
  hiddenFields?: readonly MetadataField[],
): MetadataPart[] {
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const projectTitle = useRecordSelection(
    (records) => getTaskProject(task, records.projects)?.title,
  );
  const contexts = useRecordSelection((records) => records.contexts);
  const contextNames = resolveContexts(task.contextIds, contexts).map((context) => context.name);
  return describeTask(task, { today, dateFormatter, projectTitle, contextNames }, hiddenFields);
}
