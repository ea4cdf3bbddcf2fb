import { MINUTE_MS, type Instant } from './instant';

const formattersByZone = new Map<string, Intl.DateTimeFormat | undefined>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | undefined {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return undefined;
  }
}

/** Returns `undefined` if `timeZone` is not an IANA zone name. `instant` is a whole minute. */
export function getZoneOffsetMin(timeZone: string, instant: Instant): number | undefined {
  if (!formattersByZone.has(timeZone)) formattersByZone.set(timeZone, createFormatter(timeZone));
  const numbers = formattersByZone.get(timeZone)?.format(instant).match(/\d+/g)?.map(Number);
  if (!numbers) return undefined;
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers;
  // Some engines format midnight as hour 24.
  return (Date.UTC(year, month - 1, day, hour % 24, minute) - instant) / MINUTE_MS;
}
