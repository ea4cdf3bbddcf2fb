import type { ColorToken } from '@Constants/theme';

/** `name` is what a class stores. `token` reaches 4.5:1 as text in both color schemes. */
export const CLASS_COLORS = [
  { name: 'violet', label: 'Violet', token: 'classEntry' },
  { name: 'blue', label: 'Blue', token: 'event' },
  { name: 'green', label: 'Green', token: 'routine' },
  { name: 'yellow', label: 'Yellow', token: 'warning' },
  { name: 'orange', label: 'Orange', token: 'focus' },
  { name: 'red', label: 'Red', token: 'danger' },
] as const;

export const DEFAULT_CLASS_COLOR = CLASS_COLORS[0];

/** Returns the default color once every color is in use. */
export function findUnusedClassColor(classEntries: Iterable<{ color: string }>): string {
  const usedNames = new Set(Array.from(classEntries, ({ color }) => color));
  return (CLASS_COLORS.find(({ name }) => !usedNames.has(name)) ?? DEFAULT_CLASS_COLOR).name;
}

/** A stored `colorName` can come from a newer release that has more colors. */
export function getClassColorToken(colorName: string): ColorToken {
  return (CLASS_COLORS.find(({ name }) => name === colorName) ?? DEFAULT_CLASS_COLOR).token;
}
