import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@Contexts/ThemeContext';
import type { ItemLabel } from '@Domain/CalendarGrid/itemLabels';

/** Marks the left edge of an event with its calendar's color. Renders nothing for other items. */
export function CalendarStripe({
  label,
  isNarrow,
}: {
  label: ItemLabel;
  isNarrow?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  if (label.kind !== 'event') return null;
  const backgroundColor = label.calendarColor ?? colors[label.color];
  return <View style={[styles.stripe, { width: isNarrow ? 2 : 3, backgroundColor }]} />;
}

const styles = StyleSheet.create({ stripe: { position: 'absolute', top: 0, bottom: 0, left: 0 } });
