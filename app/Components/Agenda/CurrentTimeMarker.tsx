import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';

export const CURRENT_TIME_MARKER_HEIGHT = 8;

export function CurrentTimeMarker({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible aria-label="Current time" style={[styles.marker, style]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -CURRENT_TIME_MARKER_HEIGHT / 2,
  },
  dot: {
    height: CURRENT_TIME_MARKER_HEIGHT,
    aspectRatio: 1,
    borderRadius: RADII.full,
    backgroundColor: colors.danger,
  },
  line: { flex: 1, height: 2, backgroundColor: colors.danger },
}));
