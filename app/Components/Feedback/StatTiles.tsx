import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { SPACING, type ColorToken } from '@Constants/theme';
import { formatNumber } from '@Domain/Text/formatNumber';

interface Stat {
  label: string;
  value: string | number;
  color?: ColorToken;
}

export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          tint={color}
          style={styles.tile}
        >
          <AppText variant="title" color={color} isTabular>
            {typeof value === 'number' ? formatNumber(value) : value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: 96, padding: SPACING.md, paddingRight: SPACING.xs },
});
