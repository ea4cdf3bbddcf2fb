import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { RADII } from '@Constants/theme';
import { formatDuration } from '@Domain/Time/formatDuration';
import { getDurationMin, type Interval } from '@Domain/Time/interval';
import { createStyles } from '@Hooks/createStyles';

export function FreeIntervalRow({ interval }: { interval: Interval }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {formatDuration(getDurationMin(interval))} free
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: RADII.md,
  },
}));
