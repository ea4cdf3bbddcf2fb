import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { COMPACT_FONT_SCALE, type ColorToken } from '@Constants/theme';
import { useLocalePreferences } from '@Hooks/useTime';

interface TimelineEntryProps {
  label?: string;
  labelColor?: ColorToken;
  children: ReactNode;
}

/** One row of a timeline: a time label, and content that shares the remaining width. */
export function TimelineEntry({
  label,
  labelColor = 'textSecondary',
  children,
}: TimelineEntryProps): ReactNode {
  const { uses24HourClock } = useLocalePreferences();
  const { fontScale } = useWindowDimensions();
  const labelWidth = (uses24HourClock ? 50 : 66) * Math.min(fontScale, COMPACT_FONT_SCALE);
  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color={labelColor}
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ width: labelWidth }}
      >
        {label}
      </AppText>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
});
