import type { OpenRecords } from '@Domain/Records/openRecords';
import type { Settings } from '@Domain/Settings/settings';
import type { DateFormatter } from '@Domain/Time/dateFormatter';
import type { Instant } from '@Domain/Time/instant';

/** What notifications are derived from. */
export interface NotificationContext {
  records: OpenRecords;
  settings: Settings;
  isPro: boolean;
  now: Instant;
  /** Text is fixed when it is scheduled, so it must not contain dates relative to today. */
  dateFormatter: DateFormatter;
  /** When the most recent digest was delivered. */
  lastDigestAt?: Instant;
}
