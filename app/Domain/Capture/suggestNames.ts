import { findTitleEnd } from '@Domain/Tasks/taskText';
import { normalizeSearchText } from '@Domain/Text/normalizeSearchText';

export interface NameSuggestion {
  kind: 'context' | 'project';
  name: string;
  /** The whole text with the suggestion applied. */
  completedText: string;
}

const MAX_SUGGESTION_COUNT = 12;
const PARTIAL_NAME = /(?:^|\s)([@+#])(\S*)$/;

/** Suggests existing names for the `@` or `+` word that ends at `cursorIndex`. */
export function suggestNames(
  text: string,
  cursorIndex: number,
  namesByKind: Record<NameSuggestion['kind'], readonly string[]>,
): NameSuggestion[] {
  const match = cursorIndex <= findTitleEnd(text) && PARTIAL_NAME.exec(text.slice(0, cursorIndex));
  if (!match) return [];
  const [, sigil, partialName = ''] = match;
  const kind = sigil === '@' ? 'context' : 'project';
  const wordPrefix = ` ${normalizeSearchText(partialName)}`;
  const precedingText = text.slice(0, cursorIndex - partialName.length);
  const followingText = text.slice(cursorIndex).replace(/^\S* ?/, '');
  return namesByKind[kind]
    .filter((name) => name.toLowerCase() !== partialName.toLowerCase())
    .filter((name) => ` ${normalizeSearchText(name)}`.includes(wordPrefix))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((name) => ({ kind, name, completedText: `${precedingText}${name} ${followingText}` }));
}
