import type { Clock } from './Clock';

export const deviceClock: Clock = {
  getNow: () => Date.now(),
  getUtcOffsetMin: () => -new Date().getTimezoneOffset(),
};
