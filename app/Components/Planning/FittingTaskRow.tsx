import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import { MetadataLine } from '@Components/Tasks/MetadataLine';
import { useTaskMetadata } from '@Components/Tasks/useTaskMetadata';
import { SPACING } from '@Constants/theme';
import type { Proposal } from '@Domain/Planning/proposal';
import { formatDuration } from '@Domain/Time/formatDuration';
import { getDurationMin } from '@Domain/Time/interval';
import { useDateFormatter } from '@Hooks/useTime';

interface FittingTaskRowProps {
  proposal: Proposal;
  showsStartTime: boolean;
  onPress: () => void;
}

export function FittingTaskRow({
  proposal,
  showsStartTime,
  onPress,
}: FittingTaskRowProps): ReactNode {
  const { task } = proposal;
  const { formatTime, formatTimeRange } = useDateFormatter();
  const metadata = useTaskMetadata(task, ['timeSlot', 'duration', 'notes']);
  return (
    <Touchable
      aria-label={`Schedule ${task.title}, ${formatTimeRange(proposal)}`}
      style={styles.row}
      onPress={onPress}
    >
      <Icon name="add-circle" size={26} color="accentText" />
      <View style={styles.labels}>
        <AppText numberOfLines={2}>{task.title}</AppText>
        <MetadataLine parts={[{ text: formatDuration(getDurationMin(proposal)) }, ...metadata]} />
      </View>
      {task.flagged && <Icon name="flag" size={18} color="warning" />}
      {showsStartTime && (
        <AppText variant="captionStrong" color="accentText" isTabular>
          at {formatTime(proposal.start)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SPACING.md },
  labels: { flex: 1, paddingVertical: 9 },
});
