import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { Icon } from '@Components/Base/Icon';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@Constants/theme';
import { advanceSession } from '@Domain/Focus/advanceSession';
import { getRemainingMs } from '@Domain/Focus/focusPhases';
import { isSessionActive, type FocusSession } from '@Domain/Focus/focusSession';
import { formatCountdown } from '@Domain/Time/formatDuration';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useFocusSession } from '@Hooks/useFocusSession';
import { useIsPro } from '@Hooks/useIsPro';
import { useTask } from '@Hooks/useTask';
import { useTickingNow } from '@Hooks/useTickingNow';

import { getSessionCategory } from './getSessionCategory';

function RemainingTime({ session }: { session: FocusSession }): ReactNode {
  const remainingMs = getRemainingMs(advanceSession(session, useTickingNow()));
  return (
    <AppText variant="bodyStrong" color={getSessionCategory(session).color} isTabular>
      {formatCountdown(remainingMs)}
    </AppText>
  );
}

/** Returns to the active session. It takes its own space in the layout, so it covers nothing. */
export function FocusSessionBar(): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const session = useFocusSession();
  const task = useTask(session?.taskId);
  if (!isPro || !session || !isSessionActive(session)) return null;

  const { label, icon, color } = getSessionCategory(session);
  return (
    <Card
      tint={color}
      aria-label="Return to focus session"
      accessibilityHint={label}
      style={styles.bar}
      onPress={() => navigation.navigate('Focus')}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
      <AppText variant="caption" numberOfLines={1} style={styles.taskTitle}>
        {task?.title}
      </AppText>
      <RemainingTime session={session} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    paddingVertical: 0,
    borderRadius: RADII.full,
  },
  taskTitle: { flex: 1 },
});
