import {
  ACCENTS,
  PALETTES,
  SCHEME_INDEPENDENT_COLORS,
  type AccentName,
  type ColorScheme,
} from './palette';

export type ColorToken =
  keyof typeof PALETTES.light | keyof typeof SCHEME_INDEPENDENT_COLORS | 'accent' | 'accentText';

export type ThemeColors = Record<ColorToken, string>;

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  /** Opaque card backgrounds: each color at 13% over `background`. */
  tints: ThemeColors;
  /** Colors for content on the tab bar and toasts, which are dark in both schemes. */
  colorsOnDark: ThemeColors;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { sm: 10, md: 12, card: 15, sheet: 24, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

/** The height above the home indicator that the tab bar or the floating Capture button covers. */
export const BOTTOM_CONTROLS_HEIGHT = 96;

export const MAX_FONT_SCALE = 2;
/** For text in cells of a fixed size, such as calendar days and tab labels. */
export const COMPACT_FONT_SCALE = 1.3;

export const FONT_FAMILIES = {
  regular: 'FunnelDisplay_400Regular',
  medium: 'FunnelDisplay_500Medium',
  semiBold: 'FunnelDisplay_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  countdown: { fontSize: 72, lineHeight: 84, fontFamily: FONT_FAMILIES.semiBold },
  largeTitle: { fontSize: 28, lineHeight: 34, fontFamily: FONT_FAMILIES.semiBold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.semiBold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.semiBold },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontFamily: FONT_FAMILIES.semiBold },
  body: { fontSize: 16, lineHeight: 21, fontFamily: FONT_FAMILIES.medium },
  paragraph: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  callout: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.medium },
  captionStrong: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.semiBold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.medium },
  micro: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Titles stop growing at this size, at which a long word still fits the width of a phone. */
const MAX_SCALED_FONT_SIZE = 36;

export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, Math.max(1, MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize));
}

const TINT_OPACITY = 0.13;

/** Composites `foreground` at `opacity` (0-1) over `background`. Colors are `#RRGGBB`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const foregroundValue = parseInt(foreground.slice(offset, offset + 2), 16);
    const backgroundValue = parseInt(background.slice(offset, offset + 2), 16);
    const value = Math.round(foregroundValue * opacity + backgroundValue * (1 - opacity));
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function createColors(colorScheme: ColorScheme, accentName: AccentName): ThemeColors {
  const accent = ACCENTS[accentName];
  return {
    ...PALETTES[colorScheme],
    ...SCHEME_INDEPENDENT_COLORS,
    accent: accent.fill,
    accentText: accent.text[colorScheme],
  };
}

export function createTheme(colorScheme: ColorScheme, accentName: AccentName): Theme {
  const colors = createColors(colorScheme, accentName);
  const tintEntries = Object.entries(colors).map(([token, color]) => [
    token,
    blendColors(color, colors.background, TINT_OPACITY),
  ]);
  return {
    colorScheme,
    colors,
    tints: Object.fromEntries(tintEntries) as ThemeColors,
    colorsOnDark: createColors('dark', accentName),
  };
}
