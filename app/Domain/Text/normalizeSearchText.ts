/** Letters that Unicode does not decompose, and the quotes that keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTER = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Lowercases `text` and strips Latin, Greek and Cyrillic accents. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(REPLACED_CHARACTER, (character) => REPLACEMENTS[character] ?? character);
}
