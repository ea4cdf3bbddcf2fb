import { StyleSheet } from 'react-native';

import { SPACING } from '@Constants/theme';

export const styles = StyleSheet.create({
  statusHeader: { marginTop: -SPACING.md, marginBottom: SPACING.xs },
  footnote: { marginTop: SPACING.md, paddingHorizontal: SPACING.xs },
  versionCard: { gap: SPACING.md },
  versionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
