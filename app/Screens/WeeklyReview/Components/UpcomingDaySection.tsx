import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Timeline } from '@Components/Agenda/Timeline';
import { TimelineEntry } from '@Components/Agenda/TimelineEntry';
import { ListGroup } from '@Components/Base/ListGroup';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { ProjectRow } from '@Components/Projects/ProjectRow';
import { TaskRow } from '@Components/Tasks/TaskRow';
import type { UpcomingDay } from '@Domain/Review/upcomingDays';
import { useDateFormatter } from '@Hooks/useTime';

const HIDDEN_TASK_FIELDS = ['due'] as const;

export function UpcomingDaySection({ day }: { day: UpcomingDay }): ReactNode {
  const { formatLongDate } = useDateFormatter();
  return (
    <>
      <SectionHeader title={formatLongDate(day.date)} />
      <View style={styles.entries}>
        <Timeline agenda={day} />
        {day.dueProjects.length + day.dueTasks.length > 0 && (
          <TimelineEntry label="Due">
            <ListGroup>
              {day.dueProjects.map((summary) => (
                <ProjectRow key={summary.project.id} {...summary} />
              ))}
              {day.dueTasks.map((task) => (
                <TaskRow key={task.id} task={task} hiddenFields={HIDDEN_TASK_FIELDS} />
              ))}
            </ListGroup>
          </TimelineEntry>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ entries: { gap: 6 } });
