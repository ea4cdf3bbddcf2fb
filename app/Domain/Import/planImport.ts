import { ensureContexts } from '@Domain/Contexts/contextIndex';
import type { Project } from '@Domain/Projects/project';
import type { OpenRecords } from '@Domain/Records/openRecords';
import { createLastOrder } from '@Domain/Records/order';
import type { RecordChange } from '@Domain/Records/recordTypes';
import type { CommandContext } from '@Domain/Records/syncedRecord';
import type { Task } from '@Domain/Tasks/task';

import type { ImportContent, ImportedList } from './importedList';
import { matchLists, type TaskMatch } from './matchLists';
import { planAreas } from './planAreas';
import { planProjects, type ListDestination } from './planProjects';
import { planTask, type TaskPlan, type TaskPlanContext } from './planTask';

export interface ImportSelection {
  content: ImportContent;
  /** Elements of `content.lists`. */
  selectedLists: readonly ImportedList[];
  /** Whether tasks that are completed at the source go to the Logbook. */
  includesCompleted: boolean;
}

interface ImportTarget {
  /** Every stored version, tombstones included. */
  tasks: readonly Task[];
  projects: readonly Project[];
  contexts: OpenRecords['contexts'];
  areas: OpenRecords['areas'];
  /** How many more projects may be active. */
  activeSlotCount: number;
  defaultEstimateMin: number;
}

export interface ListPlan extends ListDestination {
  taskPlans: (TaskMatch & TaskPlan)[];
}

export interface ImportPlan {
  listPlans: ListPlan[];
  omissions: ImportContent['omissions'];
  /** Referenced records come first, so every prefix of this is consistent. */
  changes: RecordChange[];
}

export function selectDefaultLists(content: ImportContent): ImportSelection {
  const selectedLists = content.lists.filter((list) => list.tasks.length > 0);
  return { content, selectedLists, includesCompleted: false };
}

function createOrderGenerator(tasks: readonly Task[]): () => string {
  let order = createLastOrder(tasks);
  return () => (order = createLastOrder([{ order }]));
}

export function planImport(
  { content, selectedLists, includesCompleted }: ImportSelection,
  target: ImportTarget,
  commandContext: CommandContext,
): ImportPlan {
  const { now } = commandContext;
  // All lists are matched, so that the keys of duplicates do not depend on the selection.
  const selectedSet = new Set<ImportedList | undefined>(selectedLists);
  const lists = matchLists(content.lists, target.tasks).filter((_, index) =>
    selectedSet.has(content.lists[index]),
  );

  const contextNames = [
    ...new Set(selectedLists.flatMap((list) => list.tasks.flatMap((task) => task.contextNames))),
  ];
  const contexts = ensureContexts(contextNames, target.contexts, commandContext);
  const { areaIdsByTitle, changes: areaChanges } = planAreas(selectedLists, target.areas, now);
  const planContext: TaskPlanContext = {
    areaIdsByTitle,
    now,
    includesCompleted,
    defaultEstimateMin: target.defaultEstimateMin,
    contextIdsByName: new Map(
      contextNames.map((name, index) => [name, contexts.contextIds[index]]),
    ),
    createNextOrder: createOrderGenerator(target.tasks),
  };
  const listPlans = planProjects(lists, target.projects, {
    activeSlotCount: target.activeSlotCount,
    areaIdsByTitle,
    includesCompleted,
    now,
  }).map((destination) => ({
    ...destination,
    taskPlans: destination.list.matches.map((match) => ({
      ...match,
      ...planTask(match, destination, planContext),
    })),
  }));

  const taskChanges = listPlans.flatMap(({ taskPlans }) =>
    taskPlans.flatMap(({ change }) => change ?? []),
  );
  const projectChanges = listPlans.flatMap(({ change }) => change ?? []);
  // A context or area that the user has deleted or renamed is not created again for unchanged tasks.
  const usedAreaIds = new Set(
    [...projectChanges, ...taskChanges].map(({ record }) => record.areaId),
  );
  const usedContextIds = new Set(taskChanges.flatMap(({ record }) => record.contextIds));
  return {
    listPlans,
    omissions: content.omissions,
    changes: [
      ...contexts.changes.filter(({ record }) => usedContextIds.has(record.id)),
      ...areaChanges.filter(({ record }) => usedAreaIds.has(record.id)),
      ...projectChanges,
      ...taskChanges,
    ],
  };
}
