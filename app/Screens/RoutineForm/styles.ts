import { StyleSheet } from 'react-native';

import { SPACING } from '@Constants/theme';

export const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', gap: SPACING.sm },
  growingField: { flex: 1 },
});
