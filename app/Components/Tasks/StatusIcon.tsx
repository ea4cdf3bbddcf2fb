import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@Components/Base/Icon';
import { CATEGORIES } from '@Constants/categories';
import { MIN_TOUCH_SIZE } from '@Constants/theme';
import type { Task } from '@Domain/Tasks/task';

export function hasCheckbox({ status }: Task): boolean {
  return status !== 'reference' && status !== 'trashed';
}

/** Replaces the checkbox of an item that cannot be completed. */
export function StatusIcon({ task }: { task: Task }): ReactNode {
  return (
    <View style={styles.container}>
      <Icon name={CATEGORIES[task.status].icon} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
