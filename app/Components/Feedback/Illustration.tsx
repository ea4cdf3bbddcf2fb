import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Icon } from '@Components/Base/Icon';
import type { IconName } from '@Constants/icons';
import { RADII } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createStyles } from '@Hooks/createStyles';

const SIZE = 152;
/** In a shorter window, the drawing shrinks so that the text below it stays visible. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;
const SHORT_WINDOW_SCALE = 0.65;

/** A line drawing as SVG path data on a 152 x 152 canvas. Keep it within 24-128 on both axes. */
export interface Drawing {
  /** Closed outlines, filled with the background color and painted in order. */
  shapes: readonly string[];
  /** Open strokes on top of the shapes. */
  lines?: readonly string[];
  accentLines?: readonly string[];
  /** Shown in an accent circle at the top right. */
  badgeIcon: IconName;
}

export function Illustration({ drawing }: { drawing: Drawing }): ReactNode {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const isWindowShort = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <View aria-hidden style={isWindowShort && styles.scaled}>
      <Svg width={SIZE} height={SIZE}>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={SIZE / 2} fill={tints.accentText} />
        <G
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {drawing.shapes.map((path) => (
            <Path key={path} d={path} fill={colors.background} />
          ))}
          {drawing.lines?.map((path) => (
            <Path key={path} d={path} />
          ))}
          {drawing.accentLines?.map((path) => (
            <Path key={path} d={path} stroke={colors.accentText} />
          ))}
        </G>
      </Svg>
      <View style={styles.badge}>
        <Icon name={drawing.badgeIcon} size={24} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scaled: {
    marginVertical: (SIZE * (SHORT_WINDOW_SCALE - 1)) / 2,
    transform: [{ scale: SHORT_WINDOW_SCALE }],
    pointerEvents: 'none',
  },
  badge: {
    position: 'absolute',
    top: 16,
    right: 8,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
}));
