import ICAL from 'ical.js';

import { quoteTitle } from '@Domain/Text/quoteTitle';
import { addMinutes } from '@Domain/Time/instant';
import { getZoneOffsetMin } from '@Domain/Time/timeZone';

import { ImportFileError } from '../importFileError';
import { parseDateText } from '../parseDateText';
import { resolveInstant, type SourceDate } from '../sourceDate';

/** A calendar's VTIMEZONE definitions, by TZID. */
export type CalendarZones = ReadonlyMap<string, ICAL.Timezone>;

export function readCalendarZones(calendar: ICAL.Component): CalendarZones {
  const zones = calendar
    .getAllSubcomponents('vtimezone')
    .map((component) => new ICAL.Timezone(component));
  return new Map(zones.map((zone) => [zone.tzid, zone]));
}

/** Files often omit the definition of an IANA zone, and define other zones, such as Windows's. */
function findOffsetMin(
  { date, time }: SourceDate,
  zoneId: string,
  zones: CalendarZones,
): number | undefined {
  const wallClock = resolveInstant({ date, time, utcOffsetMin: 0 });
  const approximateOffsetMin = getZoneOffsetMin(zoneId, wallClock);
  if (approximateOffsetMin !== undefined) {
    return getZoneOffsetMin(zoneId, addMinutes(wallClock, -approximateOffsetMin));
  }
  const zone = zones.get(zoneId);
  return zone && zone.utcOffset(ICAL.Time.fromDateTimeString(`${date}T${time}:00`)) / 60;
}

/** Reads a property that holds a date, or a floating, zoned or UTC time. */
export function readCalendarDate(
  todo: ICAL.Component,
  propertyName: string,
  zones: CalendarZones,
): SourceDate | undefined {
  const property = todo.getFirstProperty(propertyName);
  if (!property) return undefined;
  const [, { tzid }, , value] = property.toJSON() as [string, { tzid?: string }, string, string];
  // ical.js appends an empty time to a date that lacks VALUE=DATE.
  const sourceDate = parseDateText(String(value).replace(/T::$/, ''));
  if (!sourceDate) {
    const title = quoteTitle(String(todo.getFirstPropertyValue('summary') ?? ''));
    throw new ImportFileError('invalidValue', `The task ${title} has a date that can’t be read.`);
  }
  const isZoned = tzid && sourceDate.time && sourceDate.utcOffsetMin === undefined;
  return isZoned
    ? { ...sourceDate, utcOffsetMin: findOffsetMin(sourceDate, tzid, zones) }
    : sourceDate;
}
