import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalendarStripe } from '@Components/TimeGrid/CalendarStripe';
import { GridText } from '@Components/TimeGrid/GridText';
import { RADII, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ItemLabel } from '@Domain/CalendarGrid/itemLabels';

interface ItemPillProps {
  label: ItemLabel;
  size: 'small' | 'large';
  prefix?: string;
}

/** An item as one tinted line. */
export function ItemPill({ label, size, prefix }: ItemPillProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View style={[styles.pill, styles[size], { backgroundColor: tints[label.color] }]}>
      <CalendarStripe label={label} />
      {prefix !== undefined && (
        <GridText color={label.color} style={styles.prefix}>
          {prefix}
        </GridText>
      )}
      <GridText
        variant={size === 'large' ? 'captionStrong' : 'micro'}
        isStruckThrough={label.isDeclined}
        style={styles.title}
      >
        {label.title}
      </GridText>
    </View>
  );
}

interface ItemPillStackProps {
  labels: readonly ItemLabel[];
  /** With more labels than this, the last line counts the hidden ones. */
  maxLineCount: number;
}

export function ItemPillStack({ labels, maxLineCount }: ItemPillStackProps): ReactNode {
  const visibleLabels = labels.length > maxLineCount ? labels.slice(0, maxLineCount - 1) : labels;
  const hiddenCount = labels.length - visibleLabels.length;
  return (
    <View style={styles.stack}>
      {visibleLabels.map((label, index) => (
        <ItemPill key={index} label={label} size="small" />
      ))}
      {hiddenCount > 0 && (
        <GridText color="textSecondary" isCentered>
          +{hiddenCount} more
        </GridText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 2, paddingRight: 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    overflow: 'hidden',
    paddingVertical: 2,
    borderRadius: 6,
  },
  small: { paddingLeft: SPACING.sm, paddingRight: 2 },
  large: { maxWidth: 240, paddingHorizontal: 10, paddingVertical: 7, borderRadius: RADII.sm },
  prefix: { flexShrink: 0 },
  title: { flexShrink: 1 },
});
