import type { Drawing } from '@Components/Feedback/Illustration';

export const PROJECT_DRAWING: Drawing = {
  shapes: [
    'M36 42h22q4 0 7 3l7 8h44q8 0 8 8v49q0 8-8 8H36q-8 0-8-8V50q0-8 8-8z',
    'M36 66h80q8 0 8 8v36q0 8-8 8H36q-8 0-8-8V74q0-8 8-8z',
  ],
  lines: ['M86 92h22'],
  accentLines: ['M44 92h32'],
  badgeIcon: 'flag',
};

export const NEXT_ACTION_DRAWING: Drawing = { ...PROJECT_DRAWING, badgeIcon: 'flash' };
