import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { GridText } from '@Components/TimeGrid/GridText';
import { RADII, SPACING } from '@Constants/theme';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { getWeekday, type Weekday } from '@Domain/Time/localDate';
import { createStyles } from '@Hooks/createStyles';
import { useToday } from '@Hooks/useTime';

export function WeekdayHeader({ weekdays }: { weekdays: readonly Weekday[] }): ReactNode {
  const styles = useStyles();
  const { columnsLeft, columnWidth } = useGridMetrics();
  const currentWeekday = getWeekday(useToday());
  return (
    <View aria-hidden style={[styles.row, { paddingLeft: columnsLeft }]}>
      {weekdays.map((weekday) => (
        <View key={weekday} style={{ width: columnWidth }}>
          <View style={[styles.label, weekday === currentWeekday && styles.currentLabel]}>
            <GridText
              variant="captionStrong"
              color={weekday === currentWeekday ? 'onAccent' : 'textSecondary'}
              isCentered
            >
              {formatWeekday(weekday, 'short')}
            </GridText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingVertical: SPACING.xs },
  label: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 54,
    paddingVertical: 6,
    borderRadius: RADII.card,
  },
  currentLabel: { backgroundColor: colors.accent },
}));
