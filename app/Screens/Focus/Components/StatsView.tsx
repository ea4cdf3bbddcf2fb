import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatTiles } from '@Components/Feedback/StatTiles';
import { SPACING } from '@Constants/theme';
import { formatCount } from '@Domain/Text/formatCount';
import { formatDuration } from '@Domain/Time/formatDuration';
import { useFocusDays, useFocusStreak, useTodayFocusedMin } from '@Hooks/useFocusStats';

import { MinutesChart } from './MinutesChart';
import { ProjectBreakdown } from './ProjectBreakdown';
import { useStatsPeriod } from '../hooks/useStatsPeriod';

export function StatsView(): ReactNode {
  const period = useStatsPeriod();
  const days = useFocusDays(period.range);
  const todayMin = useTodayFocusedMin();
  const streak = useFocusStreak();
  return (
    <View style={styles.stats}>
      <StatTiles
        stats={[
          { label: 'Today', value: formatDuration(todayMin), color: 'focus' },
          { label: 'Streak', value: formatCount(streak, 'day') },
        ]}
      />
      <MinutesChart period={period} days={days} />
      <ProjectBreakdown days={days} />
    </View>
  );
}

const styles = StyleSheet.create({ stats: { flexGrow: 1, gap: SPACING.sm } });
