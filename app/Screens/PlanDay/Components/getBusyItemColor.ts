import { CATEGORIES } from '@Constants/categories';
import type { ColorToken } from '@Constants/theme';
import type { AgendaItem } from '@Domain/Agenda/dayAgenda';
import { getClassColorToken } from '@Domain/Classes/classColors';

/** A scheduled task is gray here, because the accent color marks proposals. */
export function getBusyItemColor(item: AgendaItem): ColorToken {
  if (item.kind === 'task') return 'textSecondary';
  return item.kind === 'event' ? CATEGORIES.event.color : getClassColorToken(item.classEntry.color);
}
