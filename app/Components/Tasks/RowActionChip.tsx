import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@Components/Base/Chip';
import type { LabeledAction } from '@Components/Base/TextButton';
import type { Task } from '@Domain/Tasks/task';

export function RowActionChip({ task, label, onPress }: LabeledAction & { task: Task }): ReactNode {
  return (
    <View style={styles.container}>
      <Chip
        label={label}
        aria-label={`${label} ${task.title}`}
        tint="accentText"
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginRight: 6 } });
