import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Touchable, type TouchableProps } from '@Components/Base/Touchable';
import { CATEGORIES } from '@Constants/categories';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { listItemKinds, type DayAgenda } from '@Domain/Agenda/dayAgenda';
import { getDateParts, type LocalDate } from '@Domain/Time/localDate';
import { createStyles } from '@Hooks/createStyles';
import { useDateFormatter, useToday } from '@Hooks/useTime';

interface DayCellProps extends TouchableProps {
  date: LocalDate;
  /** Marks the date with one dot per kind of item. */
  agenda?: DayAgenda;
  isSelected: boolean;
  isOutsideMonth?: boolean;
  isCompact?: boolean;
}

export function DayCell({
  date,
  agenda,
  isSelected,
  isOutsideMonth,
  isCompact,
  ...touchableProps
}: DayCellProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatLongDate } = useDateFormatter();
  const isToday = useToday() === date;
  const itemKinds = agenda ? listItemKinds(agenda) : [];
  return (
    <Touchable
      aria-label={formatLongDate(date)}
      aria-selected={isSelected}
      accessibilityHint={itemKinds.length > 0 ? 'Has items' : undefined}
      style={[styles.cell, isCompact && styles.compactCell]}
      {...touchableProps}
    >
      <View
        style={[
          styles.circle,
          isCompact && styles.compactCircle,
          isToday && styles.todayCircle,
          isSelected && styles.selectedCircle,
        ]}
      >
        <AppText
          isTabular
          variant={isOutsideMonth ? 'paragraph' : 'body'}
          color={isOutsideMonth ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[
            isCompact && styles.compactNumber,
            isToday && styles.todayNumber,
            isSelected && styles.selectedNumber,
          ]}
        >
          {getDateParts(date).day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {(isCompact ? itemKinds.slice(0, 1) : itemKinds).map((kind) => (
          <View
            key={kind}
            style={[styles.dot, { backgroundColor: colors[CATEGORIES[kind].color] }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: 3, paddingTop: 2 },
  circle: {
    width: 34,
    height: 34,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
  },
  compactCell: { minHeight: 38, gap: 2 },
  compactCircle: { width: 28, height: 28 },
  compactNumber: { fontSize: 13 },
  todayCircle: { backgroundColor: tints.accentText },
  selectedCircle: { backgroundColor: colors.accent },
  todayNumber: { color: colors.accentText },
  selectedNumber: { color: colors.onAccent },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 4, height: 4, borderRadius: RADII.full },
}));
