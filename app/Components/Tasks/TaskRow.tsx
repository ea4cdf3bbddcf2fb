import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import { SPACING } from '@Constants/theme';
import type { MetadataField } from '@Domain/Tasks/describeTask';
import { isTaskOpen, type Task } from '@Domain/Tasks/task';
import { hasTimeSlot } from '@Domain/Tasks/timeSlot';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useTaskActions } from '@Hooks/useTaskActions';

import { Checkbox } from './Checkbox';
import { MetadataLine } from './MetadataLine';
import { useAnimatedCompletion } from './useAnimatedCompletion';
import { useTaskMetadata } from './useTaskMetadata';

/** Pass module-level constants, so that the row renders only when its task changes. */
export interface TaskRowOptions {
  /** Metadata that the surrounding list already shows. */
  hiddenFields?: readonly MetadataField[];
  /** A control at the end of the row. */
  Accessory?: (props: { task: Task }) => ReactNode;
  /** Controls below the metadata line. */
  Footer?: (props: { task: Task }) => ReactNode;
}

export const TaskRow = memo(function TaskRow({
  task,
  hiddenFields,
  Accessory,
  Footer,
}: TaskRowOptions & { task: Task }): ReactNode {
  const navigation = useAppNavigation();
  const { reopenTask } = useTaskActions();
  const metadata = useTaskMetadata(task, hiddenFields);
  const { isCompleting, collapseStyle, measureRow, startCompletion } = useAnimatedCompletion(task);
  const isOpen = isTaskOpen(task);
  const details = [...metadata.map((part) => part.text), ...(task.flagged ? ['Flagged'] : [])];

  return (
    <Animated.View style={[styles.container, collapseStyle]} onLayout={measureRow}>
      <View style={styles.row}>
        <Checkbox
          label={`${isOpen ? 'Complete' : 'Reopen'} ${task.title}`}
          isChecked={isCompleting || task.status === 'done'}
          color={hasTimeSlot(task) ? 'accentText' : 'textSecondary'}
          onPress={isOpen ? startCompletion : () => reopenTask(task)}
        />
        <Touchable
          aria-label={[task.title, ...details].join(', ')}
          style={styles.content}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        >
          <View style={styles.labels}>
            <AppText numberOfLines={2} color={isOpen && !isCompleting ? 'text' : 'textSecondary'}>
              {task.title}
            </AppText>
            <MetadataLine parts={metadata} />
          </View>
          {task.flagged && <Icon name="flag" size={18} color="warning" />}
        </Touchable>
        {Accessory && <Accessory task={task} />}
      </View>
      {Footer && <Footer task={task} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs, paddingRight: 6 },
  content: {
    flex: 1,
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 2,
    paddingRight: SPACING.sm,
    paddingVertical: 9,
  },
  labels: { flex: 1 },
});
