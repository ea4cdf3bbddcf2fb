import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@Components/Base/Chip';
import { ChipRow } from '@Components/Base/ChipRow';
import { TimeSlotSheet } from '@Components/Tasks/TimeSlotSheet';
import { useSheet } from '@Contexts/SheetContext';
import type { Task } from '@Domain/Tasks/task';
import { CLEAR_TIME_SLOT_PATCH } from '@Domain/Tasks/timeSlot';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { useTaskActions } from '@Hooks/useTaskActions';

export function UnfinishedTaskActions({ task }: { task: Task }): ReactNode {
  const { showSheet } = useSheet();
  const { updateTask } = useTaskActions();
  return (
    <View style={styles.actions}>
      <ChipRow>
        <Chip
          label="Reschedule"
          aria-label={`Reschedule ${task.title}`}
          icon="time-outline"
          tint="accentText"
          onPress={() => showSheet(<TimeSlotSheet task={task} />)}
        />
        <Chip
          label="Unschedule"
          aria-label={`Unschedule ${task.title}`}
          tint="textSecondary"
          onPress={() =>
            updateTask(task.id, CLEAR_TIME_SLOT_PATCH, `Unscheduled ${quoteTitle(task.title)}`)
          }
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: -6, marginBottom: 6, marginLeft: 50 } });
