import type { TaskText } from '@Domain/Tasks/taskText';
import { truncateText } from '@Domain/Text/truncateText';

export interface SharedText {
  text: string;
  /** The title of a page or the subject of an email, if the sending app supplies one. */
  title?: string;
}

const MAX_SHARED_TITLE_LENGTH = 120;
const WEB_URL_PREFIX = /^https?:\/\/(www\.)?/i;
const SEPARATOR = /^[-–—|:]?$/;

function isTitleWord(word: string): boolean {
  return !WEB_URL_PREFIX.test(word) && !SEPARATOR.test(word);
}

/** Removes URLs and separators from both ends of `line`. A URL inside a sentence stays. */
function trimUrls(line: string): string {
  const words = line.split(/\s+/);
  return words.slice(words.findIndex(isTitleWord), words.findLastIndex(isTitleWord) + 1).join(' ');
}

function formatHostAndPath(url: string): string {
  return url.replace(WEB_URL_PREFIX, '').replace(/\/?([?#\s].*)?$/s, '');
}

/**
 * Chooses a short title, and keeps in the notes all that the title omits. It parses no capture
 * tokens. The title is empty only if both inputs are blank.
 */
export function toTaskText(sharedText: SharedText): TaskText {
  const text = sharedText.text.trim();
  const subject = sharedText.title?.trim() ?? '';
  const titleLine = [subject, ...text.split('\n')].find((line) => trimUrls(line) !== '');
  const content = text || subject;
  const title = truncateText(
    titleLine ? trimUrls(titleLine) : formatHostAndPath(content) || content,
    MAX_SHARED_TITLE_LENGTH,
  );
  const parts = text.includes(subject) ? [text] : [subject, text];
  return { title, notes: parts.filter((part) => part !== '' && part !== title).join('\n\n') };
}
