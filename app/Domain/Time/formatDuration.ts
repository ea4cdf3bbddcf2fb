import { SECOND_MS } from './instant';
import { padTwoDigits } from './localDate';

/** Formats as "45 min", "2 h" or "1 h 45 min". */
export function formatDuration(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const hourCount = Math.floor(roundedMin / 60);
  const minuteCount = roundedMin % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** Formats as `mm:ss`, rounding up so that 00:00 appears only when no time remains. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${padTwoDigits(Math.floor(secondCount / 60))}:${padTwoDigits(secondCount % 60)}`;
}
