import type { ReactNode } from 'react';

import { CATEGORIES } from '@Constants/categories';
import { useSheet } from '@Contexts/SheetContext';
import type { ClassAgendaItem } from '@Domain/Agenda/dayAgenda';
import { getClassColorToken } from '@Domain/Classes/classColors';
import { useDateFormatter } from '@Hooks/useTime';

import { AgendaCard } from './AgendaCard';
import { ClassOccurrenceSheet } from './ClassOccurrenceSheet';

interface ClassCardProps {
  item: ClassAgendaItem;
  isNarrow?: boolean;
}

export function ClassCard({ item, isNarrow }: ClassCardProps): ReactNode {
  const { showSheet } = useSheet();
  const { formatTimeRange } = useDateFormatter();
  const { title, location, color } = item.classEntry;
  return (
    <AgendaCard
      icon={CATEGORIES.classEntry.icon}
      color={getClassColorToken(color)}
      title={title}
      details={[formatTimeRange(item), location]}
      isNarrow={isNarrow}
      onPress={() => showSheet(<ClassOccurrenceSheet item={item} />)}
    />
  );
}
