import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CELL_SIZE = 16;
const CELL_RADIUS = 4;
const CELL_GAP = 3;
const CELL_STRIDE = CELL_SIZE + CELL_GAP;

interface HeatmapProps {
  /** Fills each column from the top before the next column. */
  cellColors: readonly string[];
  rowCount: number;
}

/** Returns a square inset by `CELL_RADIUS`. A stroke with round joins completes the cell. */
function createCellPath(columnIndex: number, rowIndex: number): string {
  const side = CELL_SIZE - 2 * CELL_RADIUS;
  const x = columnIndex * CELL_STRIDE + CELL_RADIUS;
  const y = rowIndex * CELL_STRIDE + CELL_RADIUS;
  return `M${x} ${y}h${side}v${side}h${-side}z`;
}

/** A grid of squares that fills its parent's width, drawn as one path per color. */
export function Heatmap({ cellColors, rowCount }: HeatmapProps): ReactNode {
  const width = Math.ceil(cellColors.length / rowCount) * CELL_STRIDE - CELL_GAP;
  const height = rowCount * CELL_STRIDE - CELL_GAP;
  const pathsByColor = new Map<string, string>();
  cellColors.forEach((color, index) => {
    const cellPath = createCellPath(Math.floor(index / rowCount), index % rowCount);
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + cellPath);
  });

  return (
    <View style={{ width: '100%', aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {[...pathsByColor].map(([color, path]) => (
          <Path
            key={color}
            d={path}
            fill={color}
            stroke={color}
            strokeWidth={2 * CELL_RADIUS}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
