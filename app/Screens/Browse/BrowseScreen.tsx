import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AreasRow } from '@Components/Areas/AreasRow';
import { IconButton } from '@Components/Base/IconButton';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { FocusTile } from '@Components/Focus/FocusTile';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { TaskListRow } from '@Components/Lists/TaskListRow';
import { PerspectivesSection } from '@Components/Perspectives/PerspectivesSection';
import { ProjectsSection } from '@Components/Projects/ProjectsSection';
import { ReviewTile } from '@Components/Review/ReviewTile';
import { RoutinesTile } from '@Components/Routines/RoutinesTile';
import { SearchButton } from '@Components/Search/SearchButton';
import { ContextsRow } from '@Components/TaskContexts/ContextsRow';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useSyncSummary } from '@Hooks/useSyncStatus';

import { CalendarTile } from './Components/CalendarTile';
import { ClassScheduleRow } from './Components/ClassScheduleRow';
import { styles } from './styles';

export function BrowseScreen(): ReactNode {
  const navigation = useAppNavigation();
  const syncSummary = useSyncSummary();
  return (
    <Screen
      title="Browse"
      subtitle={syncSummary}
      actions={
        <>
          <SearchButton />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ScreenScrollView gap={0}>
        <View style={styles.tiles}>
          <CalendarTile />

          <FocusTile />
          <RoutinesTile />
          <ReviewTile />
        </View>
        <ProjectsSection />
        <SectionHeader title="Lists" />
        <ListGroup>
          <TaskListRow list="upcoming" />
          <TaskListRow list="waiting" />
          <TaskListRow list="someday" />
          <TaskListRow list="reference" />
          <AreasRow />
          <ContextsRow />
        </ListGroup>
        <PerspectivesSection />
        <SectionHeader title="More" />
        <ListGroup>
          <ClassScheduleRow />
          <ListRow
            title="Import tasks"
            icon="download-outline"
            onPress={() => navigation.navigate('Import')}
          />
          <TaskListRow list="logbook" />
          <TaskListRow list="trash" />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
