import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';
import { decodePoints } from '@Domain/Ink/encodedPoints';
import { formatSvgPath } from '@Domain/Ink/formatSvgPath';
import type { Stroke } from '@Domain/Ink/inkDocument';

import { calculatePenWidth, PEN_COLORS } from './inkStyle';

interface StrokePathProps {
  encodedPoints: string;
  color: string;
}

const StrokePath = memo(function StrokePath({ encodedPoints, color }: StrokePathProps): ReactNode {
  return <Path d={formatSvgPath(decodePoints(encodedPoints))} stroke={color} />;
});

export function InkStrokes({ strokes, scale }: { strokes: Stroke[]; scale: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G
        transform={`scale(${scale})`}
        fill="none"
        strokeWidth={calculatePenWidth(scale) / scale}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {strokes.map(({ points, color }, index) => (
          <StrokePath key={index} encodedPoints={points} color={colors[PEN_COLORS[color].token]} />
        ))}
      </G>
    </Svg>
  );
}
