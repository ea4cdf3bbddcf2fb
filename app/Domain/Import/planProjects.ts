import { buildProject, isProjectOpen, type Project } from '@Domain/Projects/project';
import { createLastOrder } from '@Domain/Records/order';
import type { RecordChange } from '@Domain/Records/recordTypes';
import { isDeleted } from '@Domain/Records/syncedRecord';
import { isTaskOpen } from '@Domain/Tasks/task';
import type { Instant } from '@Domain/Time/instant';

import { deriveRecordId } from './deriveRecordId';
import type { MatchedList } from './matchLists';
import type { AreaIdsByTitle } from './planAreas';

export interface ListDestination {
  list: MatchedList;
  /** Unset for an unfiled list, and if the list's project has been completed or deleted. */
  project?: Project;
  change?: RecordChange<'project'>;
  /** Set if the project is created on hold because of the free tier's limit. */
  isOverLimit?: boolean;
}

interface ProjectPlanOptions {
  activeSlotCount: number;
  areaIdsByTitle: AreaIdsByTitle;
  includesCompleted: boolean;
  now: Instant;
}

/** Stored projects by id, by source list id and, if they are open, by title. */
type ProjectIndex = Map<string, Project>;

function getTitleKey(title: string): string {
  return `title:${title.toLowerCase()}`;
}

function getSourceListId({ source, listId }: MatchedList): string | undefined {
  return listId && `${source}:${listId}`;
}

function canReceiveTasks(project: Project): boolean {
  return isProjectOpen(project) && !isDeleted(project);
}

function addToIndex(index: ProjectIndex, project: Project): void {
  index.set(project.id, project);
  if (project.sourceListId) index.set(project.sourceListId, project);
  if (canReceiveTasks(project)) index.set(getTitleKey(project.title), project);
}

/** Returns the id of the project that an earlier import chose for a list named `listTitle`. */
function findEarlierProjectId({ matches }: MatchedList, listTitle: string): string | undefined {
  const match = matches.find(
    ({ storedTask }) => storedTask?.sourceSnapshot?.listTitle === listTitle,
  );
  return match?.storedTask?.sourceSnapshot?.projectId?.toString();
}

function findProject(index: ProjectIndex, list: MatchedList): Project | undefined {
  const keys = [
    getSourceListId(list),
    deriveRecordId('project', list.source, list.title),
    findEarlierProjectId(list, list.title),
    getTitleKey(list.title),
  ];
  return keys.map((key) => index.get(key ?? '')).find(Boolean);
}

/** A list's new name is applied only if the user has not renamed its project. */
function reuseProject(list: MatchedList, project: Project): ListDestination {
  if (!canReceiveTasks(project)) return { list };
  const isRenamedAtSource =
    project.sourceListId !== undefined &&
    project.sourceListId === getSourceListId(list) &&
    project.title !== list.title &&
    findEarlierProjectId(list, project.title) === project.id;
  if (!isRenamedAtSource) return { list, project };
  const record = { ...project, title: list.title };
  return { list, project: record, change: { type: 'project', record } };
}

/** A list that has tasks gets no project unless one of them is new or can move into it. */
function needsProject({ source, matches }: MatchedList, includesCompleted: boolean): boolean {
  return (
    matches.length === 0 ||
    matches.some(({ storedTask, importedTask }) =>
      storedTask
        ? isTaskOpen(storedTask) && storedTask.sourceSnapshot?.source === source
        : includesCompleted || !importedTask.isCompleted,
    )
  );
}

function findCommonAreaTitle({ matches }: MatchedList): string | undefined {
  const [title, ...otherTitles] = new Set(
    matches.map(({ importedTask }) => importedTask.areaTitle),
  );
  return otherTitles.length === 0 ? title : undefined;
}

/** Finds or creates the project of each list. `storedProjects` must include tombstones. */
export function planProjects(
  lists: readonly MatchedList[],
  storedProjects: readonly Project[],
  { activeSlotCount, areaIdsByTitle, includesCompleted, now }: ProjectPlanOptions,
): ListDestination[] {
  const index: ProjectIndex = new Map();
  for (const project of storedProjects) addToIndex(index, project);
  let order = createLastOrder(storedProjects);
  let remainingSlotCount = activeSlotCount;

  return lists.map((list) => {
    if (list.isUnfiled) return { list };
    const storedProject = findProject(index, list);
    if (storedProject) return reuseProject(list, storedProject);
    if (!needsProject(list, includesCompleted)) return { list };

    const { source, title, notes = '', due, isOnHold } = list;
    const isOverLimit = !isOnHold && remainingSlotCount === 0;
    const status = isOnHold || isOverLimit ? 'onHold' : 'active';
    const areaId = areaIdsByTitle.get(findCommonAreaTitle(list));
    const project = buildProject(
      { title, notes, due, status, order, areaId, sourceListId: getSourceListId(list) },
      { now, createId: () => deriveRecordId('project', source, title) },
    );
    addToIndex(index, project);
    order = createLastOrder([project]);
    if (status === 'active') remainingSlotCount -= 1;
    return {
      list,
      project,
      isOverLimit,
      change: { type: 'project', record: project, hasDerivedId: true },
    };
  });
}
