import type { ReactNode } from 'react';

import { Icon } from '@Components/Base/Icon';
import { ListRow } from '@Components/Base/ListRow';
import { hasTermEnded } from '@Domain/Classes/classTimetable';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsPro } from '@Hooks/useIsPro';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useTime';

export function ClassScheduleRow(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const isPro = useIsPro();
  const classEntries = useRecords((records) => records.classEntries);
  const classCount = [...classEntries.values()].filter(
    (classEntry) => !hasTermEnded(classEntry, today),
  ).length;
  return (
    <ListRow
      title="Class schedule"
      icon="school-outline"
      value={classCount > 0 ? String(classCount) : undefined}
      trailing={isPro ? undefined : <Icon name="lock-closed" size={16} color="textSecondary" />}
      accessibilityHint={isPro ? undefined : 'With Pro'}
      onPress={() => navigation.navigate('ClassSchedule')}
    />
  );
}
