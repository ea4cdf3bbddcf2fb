import type { Instant } from '@Domain/Time/instant';

export interface Clock {
  getNow(): Instant;
  /** Changes when the device moves to another time zone, and at a DST transition. */
  getUtcOffsetMin(): number;
}
