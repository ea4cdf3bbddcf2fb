import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { SPACING, type ColorToken } from '@Constants/theme';
import type { FieldDescription } from '@Domain/Sync/describeConflict';
import type { Instant } from '@Domain/Time/instant';
import { useDateFormatter } from '@Hooks/useTime';

interface VersionCardProps {
  heading: string;
  tint?: ColorToken;
  updatedAt: Instant;
  fields: readonly FieldDescription[];
}

/** Values are selectable, so that the user can copy text from one version into the other. */
export function VersionCard({ heading, tint, updatedAt, fields }: VersionCardProps): ReactNode {
  const { formatDateTime } = useDateFormatter();
  return (
    <Card tint={tint} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="captionStrong" color={tint}>
          {heading}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {formatDateTime(updatedAt)}
        </AppText>
      </View>
      {fields.map(({ label, text }) => (
        <View key={label}>
          <AppText variant="micro" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
