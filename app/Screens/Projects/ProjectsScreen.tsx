import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@Components/Base/Button';
import { Chip } from '@Components/Base/Chip';
import { ChipRow } from '@Components/Base/ChipRow';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { GroupedList } from '@Components/Layout/GroupedList';
import { Screen } from '@Components/Layout/Screen';
import { ProjectRow } from '@Components/Projects/ProjectRow';
import { useProjectFormOpener } from '@Components/Projects/useProjectFormOpener';
import {
  selectAllProjects,
  splitProjectsByFilter,
  type ProjectFilter,
} from '@Domain/Projects/projectLists';
import { FREE_ACTIVE_PROJECT_LIMIT } from '@Domain/Subscription/projectLimit';
import { useIsPro } from '@Hooks/useIsPro';
import { useProjectSummaries } from '@Hooks/useProjectSummaries';
import { useRecords } from '@Hooks/useRecords';

import { useProjectSections } from './hooks/useProjectSections';
import { EMPTY_STATES, FILTER_OPTIONS } from './projectFilters';
import { styles } from './styles';

export function ProjectsScreen(): ReactNode {
  const isPro = useIsPro();
  const openProjectForm = useProjectFormOpener();
  const [selectedFilter, setSelectedFilter] = useState<ProjectFilter>('active');
  const projects = useRecords((records) => records.projects);
  const sortedProjects = useMemo(() => selectAllProjects(projects), [projects]);
  const summariesByFilter = splitProjectsByFilter(useProjectSummaries(sortedProjects));
  const sections = useProjectSections(summariesByFilter[selectedFilter], selectedFilter);

  return (
    <Screen
      title="Projects"
      subtitle={isPro ? undefined : `Up to ${FREE_ACTIVE_PROJECT_LIMIT} active for free`}
      footer={<Button label="New project" icon="add" onPress={openProjectForm} />}
    >
      {projects.size > 0 && (
        <View style={styles.filters}>
          <ChipRow isScrollable>
            {FILTER_OPTIONS.map(({ filter, label }) => (
              <Chip
                key={filter}
                label={`${label} ${summariesByFilter[filter].length}`}
                isSelected={filter === selectedFilter}
                onPress={() => setSelectedFilter(filter)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <GroupedList
        key={selectedFilter}
        sections={sections}
        getItemKey={(summary) => summary.project.id}
        renderItem={(summary) => <ProjectRow {...summary} />}
        emptyState={<EmptyState {...EMPTY_STATES[selectedFilter]} />}
      />
    </Screen>
  );
}
