import type { FlexWidgetStyle } from 'react-native-android-widget';

import { RADII, SPACING } from '@Constants/theme';

export const styles = {
  centered: { alignItems: 'center', justifyContent: 'center' },
  filled: { width: 'match_parent', height: 'match_parent' },
  row: { flexDirection: 'row', alignItems: 'center' },
  // In a LinearLayout, a weighted child of width 0 takes exactly the remaining space.
  labels: { flex: 1, width: 0 },
  listItem: { width: 'match_parent', paddingBottom: SPACING.xs },
  card: {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    flexGap: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.md,
  },
} satisfies Record<string, FlexWidgetStyle>;

export function createCircleStyle(size: number): FlexWidgetStyle {
  return { ...styles.centered, width: size, height: size, borderRadius: size / 2 };
}
