import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { RADII } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';

const MAX_COUNT = 99;

/** Overlaps the top right corner of the icon before it. Renders nothing for a `count` of 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <AppText variant="micro" color="onAccent" allowFontScaling={false} isCentered>
          {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', top: -6, left: 16, width: 40, alignItems: 'flex-start' },
  badge: {
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
}));
