import type { CalendarEvent, CalendarInfo } from '@Domain/Calendar/calendarEvent';
import { createIntervalFromTimes, toInterval } from '@Domain/Time/interval';
import { addDays, type LocalDate } from '@Domain/Time/localDate';

import type { DevOptions } from '../devOptions';

export const SAMPLE_CALENDARS: CalendarInfo[] = [
  {
    id: 'personal',
    title: 'Personal',
    accountName: 'On this device',
    color: '#1FA67A',
    isWritable: true,
    isDefault: true,
  },
  {
    id: 'work',
    title: 'Work',
    accountName: 'Office account',
    color: '#2B93E8',
    isWritable: true,
    isDefault: false,
  },
  {
    id: 'birthdays',
    title: 'Birthdays',
    accountName: 'Contacts',
    color: '#E8638F',
    isWritable: false,
    isDefault: false,
  },
];

/** Day offset from today, start, end, title, calendar id. The pattern repeats every week. */
const WEEKLY_EVENTS = [
  [0, '09:00', '09:30', 'Team stand-up', 'work'],
  [0, '15:00', '16:00', 'Supplier call', 'work'],
  [1, '09:00', '09:30', 'Team stand-up', 'work'],
  [1, '12:30', '13:30', 'Lunch with the design team', 'work'],
  [1, '16:00', '17:00', 'Swimming lesson', 'personal'],
  [2, '11:00', '12:00', 'Quarterly review', 'work'],
  [4, '10:00', '12:00', 'Farmers’ market', 'personal'],
  [5, '14:00', '15:00', 'Roadmap planning', 'work'],
  [6, '18:30', '20:00', 'Choir rehearsal', 'personal'],
] as const;
const WEEK_OFFSETS = [-4, -3, -2, -1, 0, 1, 2, 3, 4, 5];

export function buildEvent(
  fields: Partial<CalendarEvent> & Pick<CalendarEvent, 'title' | 'start' | 'end'>,
): CalendarEvent {
  const { calendarId = 'work' } = fields;
  const calendar = SAMPLE_CALENDARS.find(({ id }) => id === calendarId);
  return {
    id: fields.title,
    calendarId,
    calendarTitle: calendar?.title ?? calendarId,
    calendarColor: calendar?.color,
    allDay: false,
    status: 'busy',
    ...fields,
  };
}

function createSampleEvents(today: LocalDate): CalendarEvent[] {
  const birthday = addDays(today, 2);
  return [
    buildEvent({
      title: 'Mum’s birthday',
      calendarId: 'birthdays',
      allDay: true,
      ...toInterval({ startDate: birthday, endDate: birthday }),
    }),
    ...WEEK_OFFSETS.flatMap((weekOffset) =>
      WEEKLY_EVENTS.map(([dayOffset, startTime, endTime, title, calendarId]) =>
        buildEvent({
          title,
          calendarId,
          ...createIntervalFromTimes(
            addDays(today, weekOffset * 7 + dayOffset),
            startTime,
            endTime,
          ),
        }),
      ),
    ),
  ];
}

export function createFixtureEvents(
  fixture: DevOptions['eventFixture'],
  today: LocalDate,
): CalendarEvent[] {
  if (fixture === 'sample') return createSampleEvents(today);
  if (fixture === 'none') return [];
  return [buildEvent({ title: 'Workshop', ...createIntervalFromTimes(today, '09:00', '12:00') })];
}
