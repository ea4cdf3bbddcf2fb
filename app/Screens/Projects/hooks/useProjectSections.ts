import type { ListSection } from '@Components/Layout/GroupedList';
import { groupProjectsByArea, type ProjectFilter } from '@Domain/Projects/projectLists';
import type { ProjectSummary } from '@Domain/Projects/projectSummary';
import { useRecords } from '@Hooks/useRecords';
import { useReorderAction } from '@Hooks/useReorderAction';

/** Groups open projects by area. Closed projects stay in one chronological section. */
export function useProjectSections(
  summaries: readonly ProjectSummary[],
  filter: ProjectFilter,
): ListSection<ProjectSummary>[] {
  const areas = useRecords((records) => records.areas);
  const createReorderAction = useReorderAction('projects');
  if (filter === 'closed') return [{ key: filter, items: summaries }];
  return groupProjectsByArea(summaries, areas).map(({ area, summaries: items }) => {
    const title = area?.title ?? (areas.size > 0 ? 'No area' : 'Your projects');
    const projects = items.map((summary) => summary.project);
    return {
      key: area?.id ?? 'noArea',
      header: { title, action: createReorderAction(title, projects) },
      items,
    };
  });
}
