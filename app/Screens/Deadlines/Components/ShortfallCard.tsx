import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { RADII, SPACING } from '@Constants/theme';
import { describeDeadlineWarning, type DeadlineWarning } from '@Domain/Planning/deadlineWarning';
import { formatDuration } from '@Domain/Time/formatDuration';
import { createStyles } from '@Hooks/createStyles';
import { useDateFormatter } from '@Hooks/useTime';

export function ShortfallCard({ warning }: { warning: DeadlineWarning }): ReactNode {
  const styles = useStyles();
  const dateFormatter = useDateFormatter();
  const shortfallMin = warning.requiredMin - warning.freeMin;
  return (
    <Card>
      <AppText variant="title" color="warning" isTabular>
        {formatDuration(shortfallMin)} short
      </AppText>
      <AppText variant="callout">{describeDeadlineWarning(warning, dateFormatter)}</AppText>
      <View aria-hidden style={styles.bar}>
        {warning.freeMin > 0 && <View style={[styles.freeSegment, { flex: warning.freeMin }]} />}
        <View style={[styles.shortfallSegment, { flex: shortfallMin }]} />
      </View>
      <AppText variant="caption" color="textSecondary">
        Open a task to move its due date or delegate it.
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  bar: { height: 12, flexDirection: 'row', gap: 2, marginVertical: SPACING.md },
  freeSegment: { borderRadius: RADII.full, backgroundColor: colors.accent },
  shortfallSegment: {
    minWidth: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warning,
    borderRadius: RADII.full,
    backgroundColor: tints.warning,
  },
}));
