import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Touchable } from '@Components/Base/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';
import { describeFittingTasks } from '@Domain/Planning/describePlan';
import { formatDuration } from '@Domain/Time/formatDuration';
import { toLocalDate } from '@Domain/Time/instant';
import { getDurationMin, type Interval } from '@Domain/Time/interval';
import { createStyles } from '@Hooks/createStyles';
import { useIsPro } from '@Hooks/useIsPro';

import { FittingTasksSheet } from './FittingTasksSheet';
import { useDeferredTasks } from './useDeferredTasks';
import { usePlanningInputs } from './usePlanningInputs';

/** A free interval of a timeline. On Pro, it opens the tasks that fit. */
export function FreeIntervalRow({ interval }: { interval: Interval }): ReactNode {
  const styles = useStyles();
  const { showSheet } = useSheet();
  const isPro = useIsPro();
  const { start, end } = interval;
  const { candidates, constraints } = usePlanningInputs(useDeferredTasks(), toLocalDate(start));
  const fitLabel = useMemo(
    () => (isPro ? describeFittingTasks(candidates, { start, end }, constraints) : undefined),
    [isPro, candidates, start, end, constraints],
  );
  const durationLabel = `${formatDuration(getDurationMin(interval))} free`;
  const durationText = (
    <AppText variant="caption" color="textSecondary">
      {durationLabel}
    </AppText>
  );

  if (fitLabel === undefined) return <View style={styles.outline}>{durationText}</View>;
  return (
    <Touchable
      aria-label={`${durationLabel}, ${fitLabel}`}
      style={styles.touchArea}
      onPress={() => showSheet(<FittingTasksSheet interval={interval} />)}
    >
      <View style={styles.outline}>
        {durationText}
        <AppText variant="caption" color="accentText">
          {fitLabel}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The touch area extends into the spacing between the timeline's rows.
  touchArea: { minHeight: MIN_TOUCH_SIZE, marginVertical: -6, paddingVertical: 6 },
  outline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: RADII.md,
  },
}));
