import { truncateText } from '@Domain/Text/truncateText';

const MAX_ROW_TITLE_LENGTH = 80;
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/gu;

/** Swift's `JSONDecoder` rejects the whole snapshot if a string has an unpaired surrogate. */
export function formatRowTitle(title: string): string {
  return truncateText(title, MAX_ROW_TITLE_LENGTH).replace(UNPAIRED_SURROGATE, '');
}
