import { memo, type ReactNode } from 'react';

import { Touchable } from '@Components/Base/Touchable';
import { TimeSlotSheet } from '@Components/Tasks/TimeSlotSheet';
import { GridText } from '@Components/TimeGrid/GridText';
import { RADII, SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { getRequiredMin } from '@Domain/Planning/proposal';
import type { Task } from '@Domain/Tasks/task';
import { formatDuration } from '@Domain/Time/formatDuration';
import type { LocalDate } from '@Domain/Time/localDate';
import { createStyles } from '@Hooks/createStyles';
import { useSettings } from '@Hooks/useSettings';
import { useDateFormatter, useToday } from '@Hooks/useTime';

import { DRAGGABLE_PRESS_PROPS } from '../Drag/DragContext';
import { DragSource } from '../Drag/DragSource';

interface DrawerCardProps {
  task: Task;
  /** The date that the time form starts with. */
  date: LocalDate;
}

export const DrawerCard = memo(function DrawerCard({ task, date }: DrawerCardProps): ReactNode {
  const styles = useStyles();
  const { showSheet } = useSheet();
  const { formatInlineDate } = useDateFormatter();
  const today = useToday();
  const durationMin = getRequiredMin(task, useSettings().defaultEstimateMin);
  const details = [
    formatDuration(durationMin),
    ...(task.due ? [`Due ${formatInlineDate(task.due)}`] : []),
  ];
  return (
    <DragSource mode="schedule" taskId={task.id} startMin={0} endMin={durationMin}>
      <Touchable
        {...DRAGGABLE_PRESS_PROPS}
        aria-label={`Schedule ${task.title}`}
        accessibilityHint={details.join(', ')}
        style={styles.card}
        onPress={() => showSheet(<TimeSlotSheet task={task} initialDate={date} />)}
      >
        <GridText variant="callout">{task.title}</GridText>
        <GridText
          variant="caption"
          color={task.due && task.due < today ? 'danger' : 'textSecondary'}
        >
          {details.join(' · ')}
        </GridText>
      </Touchable>
    </DragSource>
  );
});

const useStyles = createStyles(({ colors, colorScheme }) => ({
  card: {
    minWidth: 96,
    maxWidth: 230,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADII.md,
    backgroundColor: colorScheme === 'dark' ? colors.surfaceRaised : colors.background,
  },
}));
