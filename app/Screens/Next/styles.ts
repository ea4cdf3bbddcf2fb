import { StyleSheet } from 'react-native';

import { SPACING } from '@Constants/theme';

export const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg },
  hint: { marginTop: SPACING.xl },
});
