import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Touchable } from '@Components/Base/Touchable';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, type ColorToken } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { listWeekdays, type Weekday } from '@Domain/Time/localDate';
import { useLocalePreferences } from '@Hooks/useTime';

interface WeekdayChipsProps {
  selectedWeekdays: readonly Weekday[];
  /** The fill of a selected chip: the accent, or a category color. */
  color?: ColorToken;
  onPressWeekday: (weekday: Weekday) => void;
}

export function WeekdayChips({
  selectedWeekdays,
  color = 'accent',
  onPressWeekday,
}: WeekdayChipsProps): ReactNode {
  const { colors } = useTheme();
  const { firstWeekday } = useLocalePreferences();
  const selectedTextColor = color === 'accent' ? 'onAccent' : 'background';
  return (
    <View style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday)}
            aria-checked={isSelected}
            style={[styles.chip, { backgroundColor: isSelected ? colors[color] : colors.surface }]}
            onPress={() => onPressWeekday(weekday)}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? selectedTextColor : 'text'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatWeekday(weekday, 'short')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  chip: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
  },
});
