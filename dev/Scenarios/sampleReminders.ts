import type { Reminder, ReminderList } from '@Domain/Import/Readers/readReminderLists';
import { toInstant } from '@Domain/Time/instant';
import { addDays, type LocalDate } from '@Domain/Time/localDate';

import { SEED_COMMAND_CONTEXT } from './recordFactories';

/** The ids default to the titles. */
export function createReminderList(
  title: string,
  reminders: (Partial<Reminder> & Pick<Reminder, 'title'>)[],
  id = title,
): ReminderList {
  return {
    id,
    title,
    reminders: reminders.map((fields) => ({
      id: fields.title,
      createdAt: SEED_COMMAND_CONTEXT.now,
      isCompleted: false,
      ...fields,
    })),
  };
}

export function createSampleReminderLists(today: LocalDate): ReminderList[] {
  return [
    createReminderList('Household', [
      {
        title: 'Put the recycling out',
        dueAt: toInstant(addDays(today, 1), '19:00'),
        repeatRule: 'FREQ=WEEKLY',
      },
      { title: 'Pay the water bill', dueAt: toInstant(addDays(today, 4)), priority: 1 },
      { title: 'Replace the smoke alarm battery', notes: 'It takes a 9 V block.' },
      { title: 'Descale the kettle', isCompleted: true },
    ]),
    createReminderList('Groceries', [
      { title: 'Oat milk' },
      { title: 'Coffee beans', notes: 'Medium roast' },
      { title: 'Lemons' },
      { title: 'Olive oil' },
      { title: 'Rye bread', isCompleted: true },
    ]),
    createReminderList('Bike tour', [
      { title: 'Reserve the campsite', dueAt: toInstant(addDays(today, 12)), priority: 1 },
      { title: 'Order spare inner tubes' },
      { title: 'Download offline maps' },
    ]),
    createReminderList('Books to read', [
      { title: 'A history of tea' },
      { title: 'A field guide to clouds' },
    ]),
    createReminderList('Gift ideas', []),
  ];
}
