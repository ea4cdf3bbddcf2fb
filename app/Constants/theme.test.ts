import { ACCENT_NAMES } from './palette';
import { createTheme } from './theme';

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'accentText',
  'event',
  'routine',
  'focus',
  'classEntry',
  'warning',
  'danger',
];

function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(
  ACCENT_NAMES.flatMap((accent) => [
    ['light', accent],
    ['dark', accent],
  ]),
)('%s theme with the %s accent', (colorScheme, accent) => {
  const { colors, tints } = createTheme(colorScheme, accent);

  test('each text color reaches 4.5:1 on the surfaces and on its own tint', () => {
    const failingColors = TEXT_COLORS.filter((token) =>
      [colors.background, colors.surface, colors.surfaceRaised, tints[token]].some(
        (background) => calculateContrast(colors[token], background) < 4.5,
      ),
    );

    expect(failingColors).toEqual([]);
  });

  test('text on the accent fill reaches 4.5:1', () => {
    expect(calculateContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
  });
});
