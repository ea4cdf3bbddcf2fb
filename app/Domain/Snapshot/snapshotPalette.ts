import { ACCENTS, PALETTES, SCHEME_INDEPENDENT_COLORS, type AccentName } from '@Constants/palette';

import type { AdaptiveColor, SnapshotPalette } from './snapshot';

export function getAdaptiveColor(token: keyof typeof PALETTES.light): AdaptiveColor {
  return { light: PALETTES.light[token], dark: PALETTES.dark[token] };
}

export function buildSnapshotPalette(accentName: AccentName): SnapshotPalette {
  const { fill, text } = ACCENTS[accentName];
  const { onAccent } = SCHEME_INDEPENDENT_COLORS;
  return {
    background: getAdaptiveColor('background'),
    surface: getAdaptiveColor('surface'),
    text: getAdaptiveColor('text'),
    textSecondary: getAdaptiveColor('textSecondary'),
    accent: { light: fill, dark: fill },
    accentText: text,
    onAccent: { light: onAccent, dark: onAccent },
    routine: getAdaptiveColor('routine'),
  };
}
