import { StyleSheet } from 'react-native';

import { SPACING } from '@Constants/theme';

export const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
