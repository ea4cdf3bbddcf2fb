import type { Drawing } from './Illustration';

export const INBOX_DRAWING: Drawing = {
  shapes: ['M48 40h56q6 0 8 6l14 36v29q0 8-8 8H34q-8 0-8-8V82l14-36q2-6 8-6z'],
  lines: ['M26 82h30c0 25 40 25 40 0h30'],
  badgeIcon: 'checkmark-sharp',
};

export const CALENDAR_DRAWING: Drawing = {
  shapes: ['M40 42h72q10 0 10 10v58q0 10-10 10H40q-10 0-10-10V52q0-10 10-10z'],
  lines: ['M30 64h92', 'M52 33v16', 'M84 33v16'],
  accentLines: ['M48 84h40', 'M48 100h24'],
  badgeIcon: 'sunny',
};

export const ERROR_DRAWING: Drawing = {
  shapes: ['M48 30h56q10 0 10 10v72q0 10-10 10H48q-10 0-10-10V40q0-10 10-10z'],
  lines: ['M54 52h28', 'M54 104h30'],
  accentLines: ['M38 80l18-8 14 14 16-14 12 12 16-6'],
  badgeIcon: 'alert',
};
