import type { Drawing } from '@Components/Feedback/Illustration';

export const FREE_TIME_DRAWING: Drawing = {
  shapes: ['M98 70h10a14 14 0 0 1 0 28H94', 'M36 60h62v34q0 22-22 22H58q-22 0-22-22z'],
  lines: ['M32 124h72'],
  accentLines: ['M56 32q-7 9 0 17', 'M76 32q-7 9 0 17'],
  badgeIcon: 'sparkles',
};

export const DAY_END_DRAWING: Drawing = {
  shapes: ['M74 36a44 44 0 1 0 0 88a44 44 0 1 0 0-88z'],
  lines: ['M74 112v4', 'M106 80h4', 'M38 80h4'],
  accentLines: ['M74 50v30H54'],
  badgeIcon: 'moon',
};

export const DEADLINE_DRAWING: Drawing = {
  shapes: ['M48 40h56l-12 20 12 20H48z'],
  lines: ['M48 32v90'],
  accentLines: ['M34 122h44', 'M90 122h10', 'M112 122h4'],
  badgeIcon: 'checkmark-sharp',
};
