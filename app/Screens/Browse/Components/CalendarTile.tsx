import type { ReactNode } from 'react';

import { FeatureTile } from '@Components/Base/FeatureTile';
import { CATEGORIES } from '@Constants/categories';
import { getAgenda } from '@Domain/Agenda/dayAgenda';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useDayAgendas } from '@Hooks/useDayAgendas';
import { useToday } from '@Hooks/useTime';

export function CalendarTile(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { agendas } = useDayAgendas({ startDate: today, endDate: today });
  const { allDayEvents, timedItems } = getAgenda(agendas, today);
  const itemCount = allDayEvents.length + timedItems.length;
  return (
    <FeatureTile
      {...CATEGORIES.event}
      label="Calendar"
      requiresPro
      status={itemCount === 0 ? 'Plan your time' : `${itemCount} today`}
      onPress={() => navigation.navigate('Calendar')}
    />
  );
}
