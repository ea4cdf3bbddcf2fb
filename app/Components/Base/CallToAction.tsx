import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@Constants/icons';
import { RADII, SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/createStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface CallToActionProps extends TouchableProps {
  icon: IconName;
  title: string;
  subtitle: string;
  trailingIcon?: IconName;
}

/** A screen's primary action as an accent-filled card. */
export function CallToAction({
  icon,
  title,
  subtitle,
  trailingIcon = 'chevron-forward',
  style,
  ...touchableProps
}: CallToActionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      style={[styles.card, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color="onAccent" />
      <View style={styles.labels}>
        <AppText variant="bodyStrong" color="onAccent">
          {title}
        </AppText>
        <AppText variant="caption" color="onAccent">
          {subtitle}
        </AppText>
      </View>
      <Icon name={trailingIcon} size={18} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.accent,
  },
  labels: { flex: 1 },
}));
