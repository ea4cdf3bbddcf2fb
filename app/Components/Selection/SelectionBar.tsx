import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { useStore } from 'zustand';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { IconButton } from '@Components/Base/IconButton';
import { TextButton } from '@Components/Base/TextButton';
import { Touchable } from '@Components/Base/Touchable';
import { COMPACT_FONT_SCALE, RADII, SPACING } from '@Constants/theme';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { Task } from '@Domain/Tasks/task';
import { formatCount } from '@Domain/Text/formatCount';
import { createStyles } from '@Hooks/createStyles';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { getTask } from '@Store/getTask';

import type { SelectionStore } from './selectionStore';
import { useBulkActions, type BulkAction } from './useBulkActions';

interface SelectionBarProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  selectionStore: SelectionStore;
  listedTasks: readonly Task[];
}

/** Deselects the tasks that leave the list, so that no action changes a task out of sight. */
function useSelectionPruning(selectionStore: SelectionStore, listedIds: ReadonlySet<string>): void {
  const previousIdsRef = useRef(listedIds);
  useEffect(() => {
    const { selectedIds, setSelection } = selectionStore.getState();
    const keptIds = [...selectedIds].filter(
      (id) => listedIds.has(id) || !previousIdsRef.current.has(id),
    );
    if (keptIds.length < selectedIds.size) setSelection(keptIds);
    previousIdsRef.current = listedIds;
  }, [selectionStore, listedIds]);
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
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { selectedIds, setSelection, endSelection } = useStore(selectionStore);
  const actions = useBulkActions(endSelection);
  const listedIds = useMemo(() => new Set(listedTasks.map((task) => task.id)), [listedTasks]);
  useSelectionPruning(selectionStore, listedIds);
  useHardwareBack(true, endSelection);
  useEffect(() => navigation.addListener('blur', endSelection), [navigation, endSelection]);
  // The keyboard or an earlier toast would cover the bar.
  useEffect(() => {
    Keyboard.dismiss();
    hideMessage();
  }, []);

  // A row in the list's header can be selected too, so the tasks are not taken from `listedTasks`.
  const selectedTasks = [...selectedIds].flatMap((id) => getTask(runtime, id) ?? []);
  const candidateTasks = selectedTasks.length > 0 ? selectedTasks : listedTasks;
  const areAllSelected = listedTasks.every((task) => selectedIds.has(task.id));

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

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    right: SPACING.sm,
    left: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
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
