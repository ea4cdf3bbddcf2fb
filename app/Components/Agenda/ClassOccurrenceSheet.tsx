import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { useSheet } from '@Contexts/SheetContext';
import type { ClassAgendaItem } from '@Domain/Agenda/dayAgenda';
import { cancelClassDate } from '@Domain/Classes/classCommands';
import { quoteTitle } from '@Domain/Text/quoteTitle';
import { toLocalDate } from '@Domain/Time/instant';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useCommand } from '@Hooks/useCommand';
import { useDateFormatter } from '@Hooks/useTime';

/** The actions for a class on one date. */
export function ClassOccurrenceSheet({ item }: { item: ClassAgendaItem }): ReactNode {
  const navigation = useAppNavigation();
  const { closeSheet } = useSheet();
  const executeCommand = useCommand();
  const { formatShortDate, formatTimeRange } = useDateFormatter();
  const { id, title, location } = item.classEntry;
  const date = toLocalDate(item.start);
  const dateLabel = formatShortDate(date);

  function editClass(): void {
    closeSheet();
    navigation.navigate('ClassForm', { classEntryId: id });
  }

  function cancelDate(): void {
    const commit = executeCommand(
      (records) => cancelClassDate(id, date, records),
      `Canceled ${quoteTitle(title)} on ${dateLabel}`,
    );
    if (commit) closeSheet();
  }

  return (
    <>
      <SheetHeader
        title={title}
        subtitle={[`${dateLabel} · ${formatTimeRange(item)}`, location].filter(Boolean).join('\n')}
      />
      <ListGroup>
        <ListRow title="Edit class" icon="create-outline" onPress={editClass} />
        <ListRow
          title="Cancel this date"
          titleColor="danger"
          subtitle="The other weeks stay as they are"
          icon="close-circle-outline"
          iconColor="danger"
          trailing={null}
          onPress={cancelDate}
        />
      </ListGroup>
    </>
  );
}
