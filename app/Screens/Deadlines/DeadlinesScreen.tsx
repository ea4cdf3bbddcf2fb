import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarAccessBanner } from '@Components/Calendar/CalendarAccessBanner';
import { EmptyState } from '@Components/Feedback/EmptyState';
import { Screen } from '@Components/Layout/Screen';
import { CalendarLoadingView } from '@Components/Planning/CalendarLoadingView';
import { DEADLINE_DRAWING } from '@Components/Planning/drawings';
import { useDeadlineWarning } from '@Components/Planning/useDeadlineWarning';
import { TaskList, type TaskSection } from '@Components/Tasks/TaskList';
import type { TaskRowOptions } from '@Components/Tasks/TaskRow';
import { SPACING } from '@Constants/theme';
import type { DueTask } from '@Domain/Planning/deadlineWarning';
import { compareByPriority } from '@Domain/Tasks/availability';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { useDateFormatter } from '@Hooks/useTime';

import { ShortfallCard } from './Components/ShortfallCard';

const ROW_OPTIONS: TaskRowOptions = { hiddenFields: ['due'] };

function createSections(tasks: readonly DueTask[], dateFormatter: DateFormatter): TaskSection[] {
  const dueDates = [...new Set(tasks.map((task) => task.due))].sort();
  return dueDates.map((date) => ({
    key: date,
    header: { title: `Due ${dateFormatter.formatInlineDate(date)}` },
    tasks: tasks.filter((task) => task.due === date).sort(compareByPriority),
    rowOptions: ROW_OPTIONS,
  }));
}

export function DeadlinesScreen(): ReactNode {
  const dateFormatter = useDateFormatter();
  const { warning, calendarStatus } = useDeadlineWarning();
  const sections = useMemo(
    () => createSections(warning?.tasks ?? [], dateFormatter),
    [warning, dateFormatter],
  );
  return (
    <Screen title="Deadlines">
      <TaskList
        sections={sections}
        header={
          <View style={styles.header}>
            <CalendarAccessBanner
              status={calendarStatus}
              message="Daybraid can’t see your appointments, so you may have less free time."
            />
            {warning && <ShortfallCard warning={warning} />}
          </View>
        }
        emptyState={
          calendarStatus === 'loading' ? (
            <CalendarLoadingView />
          ) : (
            <EmptyState
              drawing={DEADLINE_DRAWING}
              title="It all fits"
              message="You have enough free time for everything due in the next seven days."
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm } });
