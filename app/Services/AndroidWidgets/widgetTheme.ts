import type { HexColor } from 'react-native-android-widget';

import type { ColorScheme } from '@Constants/palette';
import { blendColors } from '@Constants/theme';
import type { AdaptiveColor, SnapshotPalette } from '@Domain/Snapshot/snapshot';

/** Widget layouts cannot use hooks or context, so each component receives this as a prop. */
export interface WidgetTheme {
  palette: SnapshotPalette;
  /** With an `opacity` below 1, the result is composited over the widget's background. */
  resolveColor: (color: AdaptiveColor, opacity?: number) => HexColor;
}

export function createWidgetTheme(palette: SnapshotPalette, scheme: ColorScheme): WidgetTheme {
  return {
    palette,
    resolveColor: (color, opacity = 1) =>
      blendColors(color[scheme], palette.background[scheme], opacity) as HexColor,
  };
}
