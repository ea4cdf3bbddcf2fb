import type { ReactNode } from 'react';

import { ListRow } from '@Components/Base/ListRow';
import { hasTermEnded } from '@Domain/Classes/classTimetable';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useTime';

export function ClassScheduleRow(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const classEntries = useRecords((records) => records.classEntries);
  const classCount = [...classEntries.values()].filter(
    (classEntry) => !hasTermEnded(classEntry, today),
  ).length;
  return (
    <ListRow
      title="Class schedule"
      icon="school-outline"
      value={classCount > 0 ? String(classCount) : undefined}
      onPress={() => navigation.navigate('ClassSchedule')}
    />
  );
}
