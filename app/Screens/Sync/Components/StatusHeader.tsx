import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@Components/Feedback/EmptyState';
import type { Drawing } from '@Components/Feedback/Illustration';
import { SPACING } from '@Constants/theme';
import type { SyncDescription } from '@Domain/Sync/describeSyncStatus';

/** A tablet and a phone that show the same list. */
const DEVICES_DRAWING: Omit<Drawing, 'badgeIcon'> = {
  shapes: [
    'M39 34h50q9 0 9 9v62q0 9-9 9H39q-9 0-9-9V43q0-9 9-9z',
    'M91 68h22q8 0 8 8v42q0 8-8 8H91q-8 0-8-8V76q0-8 8-8z',
  ],
  lines: ['M62 55h22', 'M44 76h26', 'M44 92h18', 'M94 102h16', 'M94 113h9'],
  accentLines: ['M43 55l4 4 7-9', 'M96 86l4 4 7-9'],
};

export function StatusHeader({ description }: { description: SyncDescription }): ReactNode {
  return (
    <View aria-live="polite" style={styles.header}>
      <EmptyState
        drawing={{ ...DEVICES_DRAWING, badgeIcon: description.icon }}
        title={description.title}
        message={description.message}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { marginTop: -SPACING.md, marginBottom: SPACING.xs } });
