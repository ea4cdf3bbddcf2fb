import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@Components/Base/Chip';
import type { Task } from '@Domain/Tasks/task';
import { useAppNavigation } from '@Hooks/useAppNavigation';

export function ClarifyButton({ task }: { task: Task }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View style={styles.container}>
      <Chip
        label="Clarify"
        aria-label={`Clarify ${task.title}`}
        tint="accentText"
        onPress={() => navigation.navigate('Clarify', { firstTaskId: task.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginRight: 6 } });
