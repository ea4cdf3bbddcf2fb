import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { IconButton } from '@Components/Base/IconButton';
import { Touchable } from '@Components/Base/Touchable';
import { MetadataLine } from '@Components/Tasks/MetadataLine';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { useTheme } from '@Contexts/ThemeContext';
import { describeRoutineDay } from '@Domain/Routines/describeRoutine';
import { isDueToday, type RoutineSummary } from '@Domain/Routines/routineSummary';
import { formatCount } from '@Domain/Text/formatCount';
import { formatWeekdays } from '@Domain/Time/formatWeekdays';
import { useLocalePreferences } from '@Hooks/useTime';

import { ROUTINE_ICON_SIZE, RoutineCard } from './RoutineCard';
import { RoutineDaySheet } from './RoutineDaySheet';
import { RoutineRing } from './RoutineRing';
import { RoutineTimerText } from './RoutineTimerText';
import { useRoutineControls } from './useRoutineControls';

interface RoutineRowProps {
  summary: RoutineSummary;
}

function Pill({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.surfaceRaised }]}>
      <AppText variant="captionStrong" isCentered>
        {text}
      </AppText>
    </View>
  );
}

function RowControls({ summary }: RoutineRowProps): ReactNode {
  const { showSheet } = useSheet();
  const { routine, currentDay } = summary;
  const openDaySheet = (): void =>
    showSheet(<RoutineDaySheet routine={routine} day={currentDay} />);
  return useRoutineControls(summary).map(({ label, icon, isHighlighted, onPress }, index) => {
    const accessibilityLabel = `${label}: ${routine.title}`;
    return icon ? (
      <IconButton
        key={index}
        icon={icon}
        label={accessibilityLabel}
        color={isHighlighted ? 'background' : 'text'}
        backgroundColor={isHighlighted ? 'routine' : 'surfaceRaised'}
        isRound
        accessibilityActions={[{ name: 'editDay', label: 'Change or skip today' }]}
        onPress={onPress}
        onLongPress={openDaySheet}
        onAccessibilityAction={openDaySheet}
      />
    ) : (
      <Touchable
        key={index}
        aria-label={accessibilityLabel}
        style={styles.pillButton}
        onPress={onPress}
      >
        <Pill text={label} />
      </Touchable>
    );
  });
}

/** Shows today's progress and controls, or the due days of a routine that is not due today. */
export const RoutineRow = memo(function RoutineRow({ summary }: RoutineRowProps): ReactNode {
  const { firstWeekday } = useLocalePreferences();
  const { routine, currentDay, streak } = summary;
  const streakParts =
    streak === 0
      ? []
      : [{ text: formatCount(streak, 'day'), icon: 'flame', color: 'focus' } as const];

  if (!isDueToday(summary)) {
    const dueDays = formatWeekdays(routine.days, firstWeekday);
    return (
      <RoutineCard
        routine={routine}
        statusLabel={dueDays}
        subtitle={<MetadataLine parts={streakParts} />}
      >
        <Pill text={dueDays} />
      </RoutineCard>
    );
  }

  const status = describeRoutineDay(routine, currentDay);
  return (
    <RoutineCard
      routine={routine}
      statusLabel={`${status}, ${streak}-day streak`}
      leading={<RoutineRing summary={summary} size={ROUTINE_ICON_SIZE} />}
      subtitle={
        routine.timerStartedAt === undefined ? (
          <MetadataLine parts={[{ text: status }, ...streakParts]} numberOfLines={2} />
        ) : (
          <AppText variant="caption" color="textSecondary">
            {status} ·{' '}
            <RoutineTimerText timerStartedAt={routine.timerStartedAt} variant="captionStrong" />
          </AppText>
        )
      }
    >
      <RowControls summary={summary} />
    </RoutineCard>
  );
});

const styles = StyleSheet.create({
  pill: {
    maxWidth: 150,
    paddingHorizontal: SPACING.md,
    paddingVertical: 7,
    borderRadius: RADII.sheet,
  },
  pillButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
