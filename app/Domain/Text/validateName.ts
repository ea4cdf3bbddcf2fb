import { MAX_TITLE_LENGTH } from '@Constants/limits';

import { formatCount } from './formatCount';

/** Returns the message for a blank, oversized or duplicate `name`. Duplicates ignore case. */
export function validateName(
  name: string,
  existingNames: readonly string[] = [],
): string | undefined {
  const lowercaseName = name.trim().toLowerCase();
  if (lowercaseName === '') return 'Enter a name.';
  if (lowercaseName.length > MAX_TITLE_LENGTH)
    return `Use at most ${formatCount(MAX_TITLE_LENGTH, 'character')}.`;
  const isDuplicate = existingNames.some(
    (existingName) => existingName.toLowerCase() === lowercaseName,
  );
  return isDuplicate ? 'That name is already in use.' : undefined;
}
