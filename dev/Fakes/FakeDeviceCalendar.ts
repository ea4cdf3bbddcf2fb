import type { CalendarEvent, CalendarInfo, EventDraft } from '@Domain/Calendar/calendarEvent';
import { hasOverlap, type Interval } from '@Domain/Time/interval';
import type { DeviceCalendar, EventEditorResult } from '@Services/DeviceCalendar/DeviceCalendar';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';
import type { PermissionStatus } from '@Services/System/System';

import { buildEvent, SAMPLE_CALENDARS } from '../Scenarios/eventFixtures';

const CREATED_EVENTS_KEY = 'dev:createdEvents';

export class FakeDeviceCalendar implements DeviceCalendar {
  /** The answer to the permission prompt. */
  promptResult: PermissionStatus = 'granted';
  editorResult: EventEditorResult = 'saved';
  readonly openedEvents: CalendarEvent[] = [];

  constructor(
    public permission: PermissionStatus,
    public fixtureEvents: CalendarEvent[],
    private readonly storage: KeyValueStore,
  ) {}

  getCreatedEvents(): CalendarEvent[] {
    return JSON.parse(this.storage.getString(CREATED_EVENTS_KEY) ?? '[]') as CalendarEvent[];
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async listCalendars(): Promise<CalendarInfo[]> {
    return this.permission === 'granted' ? SAMPLE_CALENDARS : [];
  }

  async listEvents(interval: Interval): Promise<CalendarEvent[]> {
    if (this.permission !== 'granted') return [];
    return [...this.fixtureEvents, ...this.getCreatedEvents()].filter((event) =>
      hasOverlap(event, interval),
    );
  }

  async createEvent(calendarId: string, draft: EventDraft): Promise<void> {
    const events = this.getCreatedEvents();
    const event = buildEvent({ ...draft, calendarId, id: `created-${events.length}` });
    this.storage.set(CREATED_EVENTS_KEY, JSON.stringify([...events, event]));
  }

  async openEventEditor(draft: EventDraft): Promise<EventEditorResult> {
    if (this.editorResult === 'saved') await this.createEvent('personal', draft);
    return this.editorResult;
  }

  async openEvent(event: CalendarEvent): Promise<void> {
    this.openedEvents.push(event);
  }
}
