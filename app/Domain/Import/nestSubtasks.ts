import { describeRecurrence } from '@Domain/Recurrence/describeRecurrence';
import { toClockTime } from '@Domain/Time/instant';

import { formatDetails, joinParagraphs, type ImportedTask } from './importedTask';

/** `id` and `parentId` only need to be valid within one file. */
export interface TaskNode {
  id: string;
  parentId?: string;
  task: ImportedTask;
}

/** Returns what a checklist item cannot hold, as a paragraph for the parent's notes. */
function describeSubtask(subtask: ImportedTask): string {
  const { title, notes, due, start, recurrence, contextNames, flagged } = subtask;
  const details = formatDetails({
    Due: start === undefined ? due : `${due} ${toClockTime(start)}`,
    Repeat: recurrence && describeRecurrence(recurrence),
    Tags: contextNames.join(', '),
    Priority: flagged ? 'high' : undefined,
  });
  return notes || details ? [title, notes, details].filter(Boolean).join('\n') : '';
}

function addSubtasks(task: ImportedTask, subtasks: readonly ImportedTask[]): ImportedTask {
  if (subtasks.length === 0) return task;
  const items = subtasks.flatMap(({ title, isCompleted, checklist }) => [
    { title, isCompleted },
    ...checklist,
  ]);
  return {
    ...task,
    notes: joinParagraphs(task.notes, subtasks.map(describeSubtask).filter(Boolean).join('\n\n')),
    checklist: [...task.checklist, ...items],
  };
}

/**
 * Turns subtasks of any depth into checklist items of their top-level task. A subtask stays a task
 * if its parent is missing, or if it is open and its parent is completed.
 */
export function nestSubtasks(nodes: readonly TaskNode[]): ImportedTask[] {
  const nodesById = new Map(nodes.map((node) => [node.id, node]));
  const childrenByNode = new Map(nodes.map((node): [TaskNode, TaskNode[]] => [node, []]));
  const rootNodes: TaskNode[] = [];
  for (const node of nodes) {
    const parent = node.parentId ? nodesById.get(node.parentId) : undefined;
    const isNested = parent && (node.task.isCompleted || !parent.task.isCompleted);
    if (isNested) childrenByNode.get(parent)?.push(node);
    else rootNodes.push(node);
  }

  const unvisitedNodes = new Set(nodes);
  function collectSubtree(rootNode: TaskNode): ImportedTask[] {
    const tasks: ImportedTask[] = [];
    const stack = [rootNode];
    for (let node = stack.pop(); node; node = stack.pop()) {
      if (!unvisitedNodes.delete(node)) continue;
      tasks.push(node.task);
      for (const child of childrenByNode.get(node)?.reverse() ?? []) stack.push(child);
    }
    return tasks;
  }

  const subtrees = rootNodes.map(collectSubtree);
  // Nodes whose parent references form a cycle are reachable from no root.
  for (const node of unvisitedNodes) subtrees.push(collectSubtree(node));
  return subtrees.flatMap(([task, ...subtasks]) => (task ? addSubtasks(task, subtasks) : []));
}
