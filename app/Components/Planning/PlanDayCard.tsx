import { useDeferredValue, useMemo, type ReactNode } from 'react';

import { CallToAction } from '@Components/Base/CallToAction';
import { Icon } from '@Components/Base/Icon';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { planDay } from '@Domain/Planning/dayPlan';
import { describePlanCapacity } from '@Domain/Planning/describePlan';
import { getDurationMin } from '@Domain/Time/interval';
import { addDays, type LocalDate } from '@Domain/Time/localDate';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsPro } from '@Hooks/useIsPro';
import { useSettings } from '@Hooks/useSettings';
import { useCurrentMinute, useDateFormatter, useToday } from '@Hooks/useTime';

import { useDeferredTasks } from './useDeferredTasks';
import { usePlanningInputs } from './usePlanningInputs';

interface PlanDayCardProps {
  agenda: DayAgenda;
  isCalendarLoading: boolean;
}

interface PlanOffer {
  date: LocalDate;
  title: string;
  subtitle: string;
}

function usePlanOffer({ agenda, isCalendarLoading }: PlanDayCardProps): PlanOffer {
  const deferredAgenda = useDeferredValue(agenda);
  const { date } = deferredAgenda;
  const today = useToday();
  const now = useCurrentMinute();
  const hours = useSettings();
  const { formatInlineDate } = useDateFormatter();
  const { candidates, constraints } = usePlanningInputs(useDeferredTasks(), date);
  const plan = useMemo(
    () => planDay({ agenda: deferredAgenda, candidates, now, hours, constraints }),
    [deferredAgenda, candidates, now, hours, constraints],
  );
  if (getDurationMin(plan.planningWindow) === 0)
    return { date: addDays(date, 1), title: 'Plan tomorrow', subtitle: 'Wake up to a ready day' };
  return {
    date,
    title: date === today ? 'Plan your day' : `Plan ${formatInlineDate(date)}`,
    subtitle: isCalendarLoading ? 'Checking your calendar…' : describePlanCapacity(plan),
  };
}

/** Opens Plan Your Day. On the free tier it is a neutral row, so it does not dominate Today. */
export function PlanDayCard(props: PlanDayCardProps): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const { date, ...labels } = usePlanOffer(props);
  const openPlanner = (): void => navigation.navigate('PlanDay', { date });

  if (isPro) return <CallToAction icon="sparkles" {...labels} onPress={openPlanner} />;
  return (
    <ListGroup>
      <ListRow
        {...labels}
        icon="sparkles"
        iconColor="accentText"
        value="Pro"
        valueColor="accentText"
        trailing={<Icon name="lock-closed" size={16} color="accentText" />}
        onPress={openPlanner}
      />
    </ListGroup>
  );
}
