import { StyleSheet } from 'react-native';

import { SPACING } from '@Constants/theme';

export const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
