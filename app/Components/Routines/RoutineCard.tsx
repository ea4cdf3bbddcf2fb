import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/Base/AppText';
import { Card } from '@Components/Base/Card';
import { resolveIconName } from '@Components/Base/Icon';
import { IconBadge } from '@Components/Base/IconBadge';
import { Touchable } from '@Components/Base/Touchable';
import { SPACING } from '@Constants/theme';
import type { Routine } from '@Domain/Routines/routine';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsLargeText } from '@Hooks/useIsLargeText';
import { useIsOpenInDetailPane } from '@Hooks/useListPane';

export const ROUTINE_ICON_SIZE = 48;

interface RoutineCardProps {
  routine: Routine;
  /** Follows the title in the accessibility label. */
  statusLabel: string;
  /** Defaults to the routine's icon in gray. */
  leading?: ReactNode;
  subtitle?: ReactNode;
  /** The controls at the end of the card. */
  children: ReactNode;
}

/** A routine in a list. Pressing it opens the routine's detail. */
export function RoutineCard({
  routine,
  statusLabel,
  leading,
  subtitle,
  children,
}: RoutineCardProps): ReactNode {
  const navigation = useAppNavigation();
  const isInDetailPane = useIsOpenInDetailPane(routine.id);
  const isLargeText = useIsLargeText();
  return (
    <Card
      tint={isInDetailPane ? 'accentText' : undefined}
      style={[styles.card, !isLargeText && styles.inlineCard]}
    >
      <Touchable
        aria-label={`${routine.title}, ${statusLabel}`}
        style={[styles.content, !isLargeText && styles.inlineContent]}
        onPress={() => navigation.navigate('RoutineDetail', { routineId: routine.id })}
      >
        <View style={styles.leading}>
          {leading ?? <IconBadge icon={resolveIconName(routine.icon)} color="textSecondary" />}
        </View>
        <View style={styles.labels}>
          <AppText numberOfLines={2}>{routine.title}</AppText>
          {subtitle}
        </View>
      </Touchable>
      <View style={[styles.controls, isLargeText && styles.stackedControls]}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, padding: 0, paddingRight: SPACING.md },
  inlineCard: { flexDirection: 'row' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  stackedControls: { alignSelf: 'flex-end', marginTop: -SPACING.sm, marginBottom: SPACING.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: 11,
  },
  inlineContent: { flex: 1 },
  leading: { width: ROUTINE_ICON_SIZE, alignItems: 'center' },
  labels: { flex: 1 },
});
