import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import type { LabeledAction } from '@Components/Base/TextButton';
import { Touchable } from '@Components/Base/Touchable';
import type { IconName } from '@Constants/icons';
import { RADII, SPACING } from '@Constants/theme';
import {
  abandonSession,
  pauseSession,
  resumeSession,
  skipPhase,
} from '@Domain/Focus/focusCommands';
import type { FocusSession } from '@Domain/Focus/focusSession';
import { createStyles } from '@Hooks/createStyles';

import { useFocusActions } from '../hooks/useFocusActions';

interface RoundControlProps extends LabeledAction {
  icon: IconName;
  isPrimary?: boolean;
}

function RoundControl({ label, icon, isPrimary, onPress }: RoundControlProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.control} onPress={onPress}>
      <View style={[styles.circle, isPrimary && styles.primaryCircle]}>
        <Icon name={icon} size={isPrimary ? 34 : 22} color={isPrimary ? 'background' : 'text'} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Touchable>
  );
}

export function SessionControls({ session }: { session: FocusSession }): ReactNode {
  const styles = useStyles();
  const { applyTransition } = useFocusActions();
  const isPaused = session.state === 'paused';
  return (
    <View style={styles.row}>
      <RoundControl
        label="End"
        icon="stop"
        onPress={() => applyTransition(abandonSession, 'Ended early')}
      />
      <RoundControl
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        isPrimary
        onPress={() => applyTransition(isPaused ? resumeSession : pauseSession)}
      />
      <RoundControl
        label="Skip"
        icon="play-skip-forward"
        onPress={() => applyTransition(skipPhase, 'Skipped ahead')}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl },
  control: { alignItems: 'center', gap: 6 },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  primaryCircle: { width: 80, height: 80, backgroundColor: colors.focus },
}));
