import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@Constants/categories';
import { SPACING } from '@Constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge } from './IconBadge';

interface FeatureTileProps extends Category {
  status: string;
  onPress: () => void;
}

/** One cell of the two-column grid at the top of Browse. */
export function FeatureTile({ label, icon, color, status, onPress }: FeatureTileProps): ReactNode {
  return (
    <Card
      tint={color}
      aria-label={label}
      accessibilityHint={status}
      style={styles.tile}
      onPress={onPress}
    >
      <IconBadge icon={icon} color={color} />
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" color={color}>
          {status}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
  },
  labels: { flex: 1 },
});
