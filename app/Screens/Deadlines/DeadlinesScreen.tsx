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
import { getDeadlineRange, type DueTask } from '@Domain/Planning/deadlineWarning';
import { compareByPriority } from '@Domain/Tasks/availability';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import { listDates, type LocalDate } from '@Domain/Time/localDate';
import { useDateFormatter, useToday } from '@Hooks/useTime';

import { ShortfallCard } from './Components/ShortfallCard';

const ROW_OPTIONS: TaskRowOptions = { hiddenFields: ['due'] };

function createSections(
  tasks: readonly DueTask[],
  today: LocalDate,
  { formatInlineDate }: DateFormatter,
): TaskSection[] {
  const sortedTasks = [...tasks].sort(compareByPriority);
  const overdueSection = {
    key: 'overdue',
    header: { title: 'Overdue' },
    tasks: sortedTasks.filter((task) => task.due < today),
  };
  const daySections = listDates(getDeadlineRange(today)).map((date) => ({
    key: date,
    header: { title: `Due ${formatInlineDate(date)}` },
    tasks: sortedTasks.filter((task) => task.due === date),
    rowOptions: ROW_OPTIONS,
  }));
  return [overdueSection, ...daySections];
}

export function DeadlinesScreen(): ReactNode {
  const today = useToday();
  const dateFormatter = useDateFormatter();
  const { warning, calendarStatus } = useDeadlineWarning();
  const sections = useMemo(
    () => createSections(warning?.tasks ?? [], today, dateFormatter),
    [warning, today, dateFormatter],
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
