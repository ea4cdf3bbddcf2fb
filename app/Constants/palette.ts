export type ColorScheme = 'light' | 'dark';

export const PALETTES = {
  light: {
    background: '#FFFFFF',
    surface: '#F4F4F3',
    surfaceRaised: '#E9EAEA',
    border: '#DFE1E2',
    text: '#202324',
    textSecondary: '#62676A',
    tabBar: '#303334',
    toast: '#202324',
    event: '#0468B0',
    routine: '#0B7426',
    focus: '#AE4308',
    classEntry: '#7038CC',
    warning: '#8F5E00',
    danger: '#C22723',
  },
  dark: {
    background: '#242728',
    surface: '#303334',
    surfaceRaised: '#3F4145',
    border: '#45484B',
    text: '#FFFFFF',
    textSecondary: '#B4B8BB',
    tabBar: '#3B3B3B',
    toast: '#131516',
    event: '#62BDFF',
    routine: '#4FD672',
    focus: '#FF9D66',
    classEntry: '#C9A6FF',
    warning: '#FFC24D',
    danger: '#FF8F8B',
  },
} as const;

export const SCHEME_INDEPENDENT_COLORS = {
  onAccent: '#FFFFFF',
  backdrop: '#00000099',
  shadow: '#00000047',
} as const;

export const ACCENT_NAMES = ['indigo', 'teal', 'green', 'orange', 'pink', 'violet'] as const;
export type AccentName = (typeof ACCENT_NAMES)[number];

interface Accent {
  label: string;
  /** Background under `onAccent` text. */
  fill: string;
  text: Record<ColorScheme, string>;
}

export const ACCENTS: Record<AccentName, Accent> = {
  indigo: { label: 'Indigo', fill: '#405DF0', text: { light: '#3450DC', dark: '#A3B2FF' } },
  teal: { label: 'Teal', fill: '#087F8C', text: { light: '#066B76', dark: '#5CD3DF' } },
  green: { label: 'Green', fill: '#1B8446', text: { light: '#14703A', dark: '#6FD99A' } },
  orange: { label: 'Orange', fill: '#C74E0B', text: { light: '#A84008', dark: '#FFAA75' } },
  pink: { label: 'Pink', fill: '#D12C73', text: { light: '#B51E5F', dark: '#FF9CC4' } },
  violet: { label: 'Violet', fill: '#8347E5', text: { light: '#6F35CF', dark: '#C7A8FF' } },
};
