import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { Touchable, type TouchableProps } from '@Components/Base/Touchable';
import { SPACING } from '@Constants/theme';
import type { MetadataField } from '@Domain/Tasks/describeTask';
import type { Task } from '@Domain/Tasks/task';
import { useIsLargeText } from '@Hooks/useIsLargeText';

import { MetadataLine } from './MetadataLine';
import { useTaskMetadata } from './useTaskMetadata';

interface TaskSummaryProps extends TouchableProps {
  task: Task;
  hiddenFields?: readonly MetadataField[];
  isDimmed: boolean;
}

/** The pressable part of a task's row: its title, metadata line and flag. */
export function TaskSummary({
  task,
  hiddenFields,
  isDimmed,
  ...touchableProps
}: TaskSummaryProps): ReactNode {
  const isLargeText = useIsLargeText();
  const metadata = useTaskMetadata(task, hiddenFields);
  const details = [...metadata.map((part) => part.text), ...(task.flagged ? ['Flagged'] : [])];
  return (
    <Touchable
      aria-label={[task.title, ...details].join(', ')}
      style={styles.content}
      {...touchableProps}
    >
      <View style={styles.labels}>
        <AppText numberOfLines={isLargeText ? 4 : 2} color={isDimmed ? 'textSecondary' : 'text'}>
          {task.title}
        </AppText>
        <MetadataLine parts={metadata} numberOfLines={isLargeText ? 2 : 1} />
      </View>
      {task.flagged && <Icon name="flag" size={18} color="warning" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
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
