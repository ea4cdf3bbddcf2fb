import { memo, useEffect, useRef, type ReactNode } from 'react';

import { TaskList, type TaskListHandle } from '@Components/Tasks/TaskList';

import { ProjectResults } from './ProjectResults';
import { SearchEmptyState } from './SearchEmptyState';
import { useSearchResults } from '../hooks/useSearchResults';

export const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
  const listRef = useRef<TaskListHandle>(null);
  const { projects, sections, loadNextPage } = useSearchResults(query);
  const hasProjects = projects.length > 0;
  useEffect(() => listRef.current?.scrollToTop(), [query]);
  return (
    <TaskList
      ref={listRef}
      sections={sections}
      header={hasProjects ? <ProjectResults key={query} projects={projects} /> : undefined}
      emptyState={hasProjects ? undefined : <SearchEmptyState query={query} />}
      onEndReached={loadNextPage}
    />
  );
});
