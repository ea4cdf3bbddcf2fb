import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Touchable } from '@Components/Base/Touchable';
import { getHeatmapColor } from '@Components/Routines/getHeatmapColor';
import { RoutineDaySheet } from '@Components/Routines/RoutineDaySheet';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  type ColorToken,
  type Theme,
} from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { useTheme } from '@Contexts/ThemeContext';
import { describeRoutineDay } from '@Domain/Routines/describeRoutine';
import type { Routine } from '@Domain/Routines/routine';
import { getDayProgress, isDateEditable, type RoutineDay } from '@Domain/Routines/routineDay';
import { getDateParts } from '@Domain/Time/localDate';
import { useDateFormatter, useToday } from '@Hooks/useTime';

interface HistoryDayCellProps {
  routine: Routine;
  day: RoutineDay;
}

function getCellAppearance(
  { routine, day }: HistoryDayCellProps,
  { colors, tints }: Theme,
): { style?: ViewStyle; textColor: ColorToken } {
  if (day.status === 'skipped') {
    const style = { borderColor: colors.textSecondary, borderStyle: 'dashed' } as const;
    return { style, textColor: 'textSecondary' };
  }
  if (routine.type === 'avoid' && day.value > 0) {
    return { style: { backgroundColor: tints.danger }, textColor: 'danger' };
  }
  const progress = getDayProgress(routine, day);
  if (progress === 0 && day.status !== 'failure') return { textColor: 'textSecondary' };
  return {
    style: { backgroundColor: getHeatmapColor(colors, progress) },
    textColor: progress === 1 ? 'background' : 'text',
  };
}

export function HistoryDayCell({ routine, day }: HistoryDayCellProps): ReactNode {
  const theme = useTheme();
  const today = useToday();
  const { showSheet } = useSheet();
  const { formatLongDate } = useDateFormatter();
  const { style, textColor } = getCellAppearance({ routine, day }, theme);
  const square = (
    <View style={[styles.square, style, day.date === today && { borderColor: theme.colors.text }]}>
      <AppText variant="callout" color={textColor} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {getDateParts(day.date).day}
      </AppText>
    </View>
  );
  if (!isDateEditable(routine, day.date, today)) return <View style={styles.cell}>{square}</View>;
  return (
    <Touchable
      aria-label={`${formatLongDate(day.date)}, ${describeRoutineDay(routine, day)}`}
      style={styles.cell}
      onPress={() => showSheet(<RoutineDaySheet routine={routine} day={day} />)}
    >
      {square}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { height: MIN_TOUCH_SIZE, padding: 3 },
  square: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.sm,
  },
});
