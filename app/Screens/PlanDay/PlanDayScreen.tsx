import type { ReactNode } from 'react';

import { useToday } from '@Hooks/useTime';
import type { ScreenProps } from '@Types/navigation';

import { PlanFlow } from './Components/PlanFlow';

export function PlanDayScreen({ route, navigation }: ScreenProps<'PlanDay'>): ReactNode {
  const today = useToday();
  const requestedDate = route.params?.date ?? today;
  const date = requestedDate < today ? today : requestedDate;
  // The key discards the choices made for another date.
  return (
    <PlanFlow
      key={date}
      date={date}
      replanTaskIds={route.params?.replanTaskIds}
      onDateChange={(newDate) => navigation.setParams({ date: newDate })}
    />
  );
}
