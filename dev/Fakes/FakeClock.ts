import type { Instant } from '@Domain/Time/instant';
import type { Clock } from '@Services/Clock/Clock';

/** Runs at the speed of the real clock, from a chosen time. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  setNow(now: Instant): void {
    this.offsetMs = now - Date.now();
  }

  getNow(): Instant {
    return Date.now() + this.offsetMs;
  }

  getUtcOffsetMin(): number {
    return -new Date(this.getNow()).getTimezoneOffset();
  }
}
