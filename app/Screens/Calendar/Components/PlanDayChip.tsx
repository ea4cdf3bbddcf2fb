import type { ReactNode } from 'react';

import { Chip } from '@Components/Base/Chip';
import type { LocalDate } from '@Domain/Time/localDate';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useDateFormatter } from '@Hooks/useTime';

export function PlanDayChip({ date }: { date: LocalDate }): ReactNode {
  const navigation = useAppNavigation();
  const { formatInlineDate } = useDateFormatter();
  return (
    <Chip
      label={`Plan ${formatInlineDate(date)}`}
      icon="sparkles"
      tint="accentText"
      onPress={() => navigation.navigate('PlanDay', { date })}
    />
  );
}
