import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import type { ColorToken } from '@Constants/theme';
import type { FieldDescription } from '@Domain/Sync/describeConflict';
import type { Instant } from '@Domain/Time/instant';
import { useDateFormatter } from '@Hooks/useTime';

import { styles } from '../styles';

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
    <Card tint={tint} style={styles.versionCard}>
      <View style={styles.versionHeader}>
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
