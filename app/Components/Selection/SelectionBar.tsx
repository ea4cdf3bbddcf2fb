import { useEffect, type ReactNode } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { useStore } from 'zustand';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { IconButton } from '@Components/Base/IconButton';
import { TextButton } from '@Components/Base/TextButton';
import { Touchable } from '@Components/Base/Touchable';
import { COMPACT_FONT_SCALE, RADII, SPACING } from '@Constants/theme';
import type { Task } from '@Domain/Tasks/task';
import { formatCount } from '@Domain/Text/formatCount';
import { createStyles } from '@Hooks/createStyles';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useHardwareBack } from '@Hooks/useHardwareBack';

import type { SelectionStore } from './selectionStore';
import { useBulkActions, type BulkAction } from './useBulkActions';
import { useSelectedTasks } from './useSelectedTasks';

interface SelectionBarProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  selectionStore: SelectionStore;
  listedTasks: readonly Task[];
}

function BulkActionButton({ action, tasks }: { action: BulkAction; tasks: Task[] }): ReactNode {
  const styles = useStyles();
  const color = action.isDestructive ? 'danger' : 'accentText';
  return (
    <Touchable
      aria-label={`${action.label} selected`}
      disabled={tasks.length === 0}
      style={styles.action}
      onPress={() => action.applyTo(tasks)}
    >
      <Icon name={action.icon} size={22} color={color} />
      <AppText variant="micro" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE} isCentered>
        {action.label}
      </AppText>
    </Touchable>
  );
}

export function SelectionBar({
  selectionStore,
  listedTasks,
  style,
  onLayout,
}: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { selectedIds, setSelection, endSelection } = useStore(selectionStore);
  const actions = useBulkActions(endSelection);
  const selectedTasks = useSelectedTasks(selectionStore, listedTasks);
  useHardwareBack(true, endSelection);
  useEffect(() => navigation.addListener('blur', endSelection), [navigation, endSelection]);
  // The keyboard or an earlier toast would cover the bar.
  useEffect(() => {
    Keyboard.dismiss();
    hideMessage();
  }, []);

  const candidateTasks = selectedTasks.length > 0 ? selectedTasks : listedTasks;
  const listedIds = listedTasks.map((task) => task.id);
  const areAllSelected = listedIds.every((id) => selectedIds.has(id));

  return (
    <View style={[styles.bar, style]} onLayout={onLayout}>
      <View style={styles.summary}>
        <IconButton
          icon="close"
          label="Stop selecting"
          backgroundColor="none"
          onPress={endSelection}
        />
        <AppText aria-live="polite" variant="bodyStrong" isTabular style={styles.count}>
          {formatCount(selectedTasks.length, 'selected', 'selected')}
        </AppText>
        <TextButton
          label={areAllSelected ? 'Select none' : 'Select all'}
          onPress={() => setSelection(areAllSelected ? [] : [...listedIds, ...selectedIds])}
        />
      </View>
      <View style={styles.actions}>
        {actions
          .filter((action) => candidateTasks.some(action.canApplyTo))
          .map((action) => (
            <BulkActionButton
              key={action.label}
              action={action}
              tasks={selectedTasks.filter(action.canApplyTo)}
            />
          ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, colorScheme }) => ({
  bar: {
    position: 'absolute',
    right: SPACING.sm,
    left: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colorScheme === 'dark' ? colors.surfaceRaised : colors.background,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  count: { flex: 1 },
  actions: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  action: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
}));
