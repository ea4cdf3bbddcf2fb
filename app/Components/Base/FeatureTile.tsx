import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MetadataLine } from '@Components/Tasks/MetadataLine';
import type { Category } from '@Constants/categories';
import { SPACING } from '@Constants/theme';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useIsPro } from '@Hooks/useIsPro';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge } from './IconBadge';

interface FeatureTileProps extends Category {
  status: string;
  /** On the free tier, replaces `status` with a lock. */
  requiresPro?: boolean;
  onPress: () => void;
}

/** One cell of the two-column grid at the top of Browse. */
export function FeatureTile({
  label,
  icon,
  color,
  status,
  requiresPro,
  onPress,
}: FeatureTileProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isLocked = !useIsPro() && requiresPro;
  const statusText = isLocked ? 'With Pro' : status;
  return (
    <Card
      tint={color}
      aria-label={label}
      accessibilityHint={statusText}
      style={[styles.tile, isLargeText && styles.fullWidthTile]}
      onPress={onPress}
    >
      <IconBadge icon={icon} color={color} />
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{label}</AppText>
        <MetadataLine
          parts={[{ text: statusText, color, icon: isLocked ? 'lock-closed' : undefined }]}
          numberOfLines={2}
        />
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
  fullWidthTile: { flexBasis: '100%' },
  labels: { flex: 1 },
});
