import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GridText } from '@Components/TimeGrid/GridText';
import { RADII } from '@Constants/theme';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { getDateParts, getWeekday, type LocalDate } from '@Domain/Time/localDate';
import { createStyles } from '@Hooks/createStyles';
import { useToday } from '@Hooks/useTime';

interface DateLabelProps {
  date: LocalDate;
  direction: 'row' | 'column';
}

/** The weekday and the day of the month. Today is circled. */
export function DateLabel({ date, direction }: DateLabelProps): ReactNode {
  const styles = useStyles();
  const isToday = useToday() === date;
  return (
    <View style={[styles.label, { flexDirection: direction }]}>
      <GridText variant="caption" color={isToday ? 'accentText' : 'textSecondary'}>
        {formatWeekday(getWeekday(date), 'short')}
      </GridText>
      <View style={[styles.circle, isToday && styles.todayCircle]}>
        <GridText variant="bodyStrong" color={isToday ? 'onAccent' : 'text'} isTabular>
          {getDateParts(date).day}
        </GridText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { alignItems: 'center', justifyContent: 'center', columnGap: 6 },
  circle: {
    height: 32,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  todayCircle: { width: 32, borderRadius: RADII.full, backgroundColor: colors.accent },
}));
