import { useMemo, type ReactNode } from 'react';

import { IconButton } from '@Components/Base/IconButton';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { Screen } from '@Components/Layout/Screen';
import { ScreenScrollView } from '@Components/Layout/ScreenScrollView';
import { buildClassTimetable } from '@Domain/Classes/classTimetable';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';
import { useLocalePreferences, useToday } from '@Hooks/useTime';

import { Timetable } from './Components/Timetable';

const TIMETABLE_DRAWING: Drawing = {
  shapes: ['M38 42h76q10 0 10 10v58q0 10-10 10H38q-10 0-10-10V52q0-10 10-10z'],
  lines: ['M28 60h96', 'M60 60v60', 'M92 60v60'],
  accentLines: ['M39 74h10', 'M39 83h10', 'M71 97h10', 'M71 106h10', 'M103 83h10'],
  badgeIcon: 'school',
};

export function ClassScheduleScreen(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { firstWeekday } = useLocalePreferences();
  const classEntries = useRecords((records) => records.classEntries);
  const timetable = useMemo(
    () => buildClassTimetable([...classEntries.values()], today, firstWeekday),
    [classEntries, today, firstWeekday],
  );

  function addClass(): void {
    navigation.navigate('ClassForm');
  }

  return (
    <Screen
      title="Class schedule"
      captureButton="header"
      actions={<IconButton icon="add" label="New class" onPress={addClass} />}
    >
      {classEntries.size > 0 ? (
        <Timetable timetable={timetable} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            drawing={TIMETABLE_DRAWING}
            title="No classes yet"
            message="Add your timetable once. Classes show on Today and in the calendar, and your plans go around them."
            action={{ label: 'Add a class', onPress: addClass }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
