import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getBlockFrame, useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { GridText } from '@Components/TimeGrid/GridText';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { SINGLE_LANE } from '@Domain/CalendarGrid/blockLayout';
import { findClockChange } from '@Domain/CalendarGrid/minuteRange';
import { createStyles } from '@Hooks/createStyles';

const LABELS = { forward: 'Clocks skip this hour', back: 'Clocks repeat this hour' };

/** Shades the hour that a 23-hour day lacks or a 25-hour day has twice. */
export function ClockChangeBand({ agenda }: { agenda: DayAgenda }): ReactNode {
  const styles = useStyles();
  const metrics = useGridMetrics();
  const clockChange = findClockChange(agenda);
  if (!clockChange) return null;
  return (
    <View style={[styles.band, getBlockFrame({ ...clockChange, ...SINGLE_LANE }, metrics)]}>
      <GridText color="textSecondary" numberOfLines={4} isCondensed={metrics.isNarrow} isCentered>
        {LABELS[clockChange.direction]}
      </GridText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  band: {
    position: 'absolute',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
