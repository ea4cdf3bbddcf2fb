/** An error whose `message` is written for the user. */
export class UserFacingError extends Error {}

/** The last alternative is MMKV's message when its file cannot grow. */
export const STORAGE_FULL_PATTERN =
  /disk is full|no space left|ENOSPC|failed to set value for key/i;

const KNOWN_CAUSES: readonly (readonly [RegExp, string])[] = [
  [STORAGE_FULL_PATTERN, 'This device is out of storage. Free some space and try again.'],
  [/malformed|not a database/i, 'The data file on this device is damaged.'],
  [/database is locked/i, 'Storage is busy. Try again in a moment.'],
  [/readonly database|disk I\/O|unable to open/i, 'Storage on this device is not available.'],
  [/permission/i, 'Daybraid does not have permission. You can allow it in Settings.'],
];

/** Returns the cause of `error` as a sentence for the user, never an exception's own text. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  const knownCause = KNOWN_CAUSES.find(([pattern]) => pattern.test(String(error)));
  return knownCause?.[1] ?? 'The device reported an unexpected problem. Please try again.';
}
