import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { IconButton } from '@Components/Base/IconButton';
import { SPACING } from '@Constants/theme';
import { useSheet } from '@Contexts/SheetContext';

export function SheetHeader({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  const { closeSheet } = useSheet();
  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="callout" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton icon="close" label="Close" onPress={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
});
