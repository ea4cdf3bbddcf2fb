import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import type { IconName } from '@Constants/icons';
import { RADII, SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { createStyles } from '@Hooks/createStyles';

interface SuccessViewProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Full-width details below the message, such as `StatTiles`. */
  children?: ReactNode;
}

/** The end of a flow. Place it in a `ScreenScrollView`, with the closing button in the footer. */
export function SuccessView({
  title,
  message,
  icon = 'checkmark-sharp',
  children,
}: SuccessViewProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  useEffect(() => haptics.playSuccess(), [haptics]);
  return (
    <View style={styles.container}>
      <Animated.View entering={ZoomIn.duration(300)} style={styles.outerCircle}>
        <View style={styles.innerCircle}>
          <Icon name={icon} size={48} color="onAccent" />
        </View>
      </Animated.View>
      <AppText role="heading" variant="largeTitle" isCentered>
        {title}
      </AppText>
      <AppText variant="paragraph" color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  outerCircle: {
    alignSelf: 'center',
    marginBottom: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADII.full,
    backgroundColor: tints.accentText,
  },
  innerCircle: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
  message: { maxWidth: 320, alignSelf: 'center', marginBottom: SPACING.lg },
}));
