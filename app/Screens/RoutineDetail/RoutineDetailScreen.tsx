import type { ReactNode } from 'react';

import { IconButton } from '@Components/Base/IconButton';
import { Banner } from '@Components/Feedback/Banner';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { SPACING } from '@Constants/theme';
import { formatWeekdays } from '@Domain/Time/formatWeekdays';
import { useCloseWhenDeleted } from '@Hooks/useCloseWhenDeleted';
import { useRoutineActions } from '@Hooks/useRoutineActions';
import { useRoutineSummary } from '@Hooks/useRoutineSummaries';
import { useDateFormatter, useLocalePreferences } from '@Hooks/useTime';
import type { ScreenProps } from '@Types/navigation';

import { CompletionChart } from './Components/CompletionChart';
import { CurrentDayCard } from './Components/CurrentDayCard';
import { HistoryCalendar } from './Components/HistoryCalendar';
import { RemovalActions } from './Components/RemovalActions';
import { RoutineStatTiles } from './Components/RoutineStatTiles';

export function RoutineDetailScreen({
  route,
  navigation,
}: ScreenProps<'RoutineDetail'>): ReactNode {
  const { routineId } = route.params;
  const summary = useRoutineSummary(routineId);
  const { restoreRoutine } = useRoutineActions();
  const { firstWeekday } = useLocalePreferences();
  const { formatClockTime } = useDateFormatter();
  useCloseWhenDeleted(summary);
  if (!summary) return null;

  const { routine } = summary;
  const dueDays = formatWeekdays(routine.days, firstWeekday);
  return (
    <Screen
      title={routine.title}
      subtitle={
        routine.reminderTime ? `${dueDays} · ${formatClockTime(routine.reminderTime)}` : dueDays
      }
      captureButton="header"
      actions={
        <IconButton
          icon="pencil"
          label="Edit routine"
          onPress={() => navigation.navigate('RoutineForm', { routineId })}
        />
      }
    >
      <ScreenScrollView key={routineId} gap={SPACING.md}>
        {routine.archived ? (
          <Banner
            icon="archive"
            title="This routine is archived"
            message="Its streak is on hold."
            action={{ label: 'Restore', onPress: () => restoreRoutine(routine) }}
          />
        ) : (
          <CurrentDayCard summary={summary} />
        )}
        <RoutineStatTiles routine={routine} />
        <HistoryCalendar routine={routine} />
        <CompletionChart summary={summary} />
        <RemovalActions routine={routine} />
      </ScreenScrollView>
    </Screen>
  );
}
