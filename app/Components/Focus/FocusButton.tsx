import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import { MIN_TOUCH_SIZE } from '@Constants/theme';
import type { Task } from '@Domain/Tasks/task';
import { useAppNavigation } from '@Hooks/useAppNavigation';

const ICON_SIZE = 28;

/** A task row accessory that opens Focus with the task selected. */
export function FocusButton({ task }: { task: Task }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={`Focus on ${task.title}`}
      style={styles.touchArea}
      onPress={() => navigation.navigate('Focus', { taskId: task.id })}
    >
      <Icon name="play-circle" size={ICON_SIZE} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ touchArea: { padding: (MIN_TOUCH_SIZE - ICON_SIZE) / 2 } });
