import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { ListRow, type ListRowProps } from '@Components/Base/ListRow';
import { RADII, SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { ClockTime } from '@Domain/Time/instant';
import { createStyles } from '@Hooks/createStyles';
import { useDateFormatter, useLocalePreferences } from '@Hooks/useTime';

interface TimeRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  time: ClockTime;
  onChange: (time: ClockTime) => void;
}

/** A list row with the platform's time picker, labeled `title`. */
export function TimeRow({ time, onChange, ...rowProps }: TimeRowProps): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const { TimePicker } = useServices();
  const { uses24HourClock } = useLocalePreferences();
  const { formatClockTime } = useDateFormatter();
  return (
    <ListRow
      {...rowProps}
      control={
        <TimePicker
          value={time}
          onChange={onChange}
          accessibilityLabel={rowProps.title}
          uses24HourClock={uses24HourClock}
          theme={theme}
        >
          <View style={styles.pill}>
            <AppText isTabular>{formatClockTime(time)}</AppText>
          </View>
        </TimePicker>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    marginVertical: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));
