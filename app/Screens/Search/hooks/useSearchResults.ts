import { useCallback, useMemo, useState } from 'react';

import type { TaskSection } from '@Components/Tasks/TaskList';
import { CATEGORIES } from '@Constants/categories';
import { STATUS_LIST_TITLES } from '@Constants/taskLists';
import { SEARCHED_STATUSES, searchTasks } from '@Database/taskQueries';
import { parseSearchQuery, searchProjects } from '@Domain/Lists/searchQuery';
import type { Project } from '@Domain/Projects/project';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useRecords } from '@Hooks/useRecords';
import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';

const PAGE_SIZE = 50;

interface SearchResults {
  projects: Project[];
  /** One per list. */
  sections: TaskSection[];
  loadNextPage: () => void;
}

export function useSearchResults(query: string): SearchResults {
  const projects = useRecords((records) => records.projects);
  const openTasks = useRecords((records) => records.tasks);
  const [pagination, setPagination] = useState({ query, limit: PAGE_SIZE });
  const limit = pagination.query === query ? pagination.limit : PAGE_SIZE;
  const terms = useMemo(() => parseSearchQuery(query, projects), [query, projects]);
  const queryTasks = useCallback(
    (database: SqlDatabase) => searchTasks(database, openTasks, terms, limit),
    [openTasks, terms, limit],
  );
  const tasks = useDatabaseQuery('task', queryTasks);

  return {
    projects: searchProjects(projects, terms),
    sections: SEARCHED_STATUSES.map((status) => ({
      key: status,
      header: { title: STATUS_LIST_TITLES[status], icon: CATEGORIES[status].icon },
      tasks: tasks.filter((task) => task.status === status),
    })),
    loadNextPage() {
      if (tasks.length === limit) setPagination({ query, limit: limit + PAGE_SIZE });
    },
  };
}
