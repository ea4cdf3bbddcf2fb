import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@Components/Base/AppText';
import { Icon } from '@Components/Base/Icon';
import { Touchable } from '@Components/Base/Touchable';
import { RADII, SPACING } from '@Constants/theme';
import type { ReorderableRecord } from '@Domain/Records/moveRecord';
import { createStyles } from '@Hooks/createStyles';

import { findTargetIndex, type DragState } from '../dragGeometry';

/** Less than the distance at which the enclosing scroll view claims the touch. */
const ACTIVATION_DISTANCE = 2;
const SPRING_CONFIG = { duration: 220, dampingRatio: 0.9 };
const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ReorderRowProps {
  item: ReorderableRecord;
  /** `displayIndex` differs from the stored `index` while a drag displaces the row. */
  layout: { index: number; displayIndex: number; rowHeight: number; rowCount: number };
  dragState: DragState;
  isSelected: boolean;
  onSelect: (id: string) => void;
  onDrop: (id: string, targetIndex: number) => void;
}

export function ReorderRow({
  item: { id, title },
  layout: { index, displayIndex, rowHeight, rowCount },
  dragState: { sourceIndex, dragY, scrollOffset },
  isSelected,
  onSelect,
  onDrop,
}: ReorderRowProps): ReactNode {
  const styles = useStyles();

  const dragGesture = Gesture.Pan()
    .withTestId(`drag:${id}`)
    .minDistance(ACTIVATION_DISTANCE)
    .onStart(() => {
      dragY.set(index * rowHeight - scrollOffset.get());
      sourceIndex.set(index);
    })
    .onChange(({ changeY }) => dragY.set(dragY.get() + changeY))
    .onEnd((_event, isCompleted) => {
      const targetIndex = findTargetIndex(dragY.get() + scrollOffset.get(), rowHeight, rowCount);
      sourceIndex.set(undefined);
      scheduleOnRN(onDrop, id, isCompleted ? targetIndex : index);
    });

  const positionStyle = useAnimatedStyle(() => {
    const translateY =
      sourceIndex.get() === index
        ? dragY.get() + scrollOffset.get()
        : withSpring(displayIndex * rowHeight, SPRING_CONFIG);
    return { transform: [{ translateY }] };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === 'moveUp' ? -1 : 1;
    onDrop(id, clamp(index + offset, 0, rowCount - 1));
  }

  return (
    <Animated.View
      style={[
        styles.row,
        isSelected && styles.selectedRow,
        { height: rowHeight - SPACING.sm },
        positionStyle,
      ]}
    >
      <Touchable
        aria-label={`${title}, ${index + 1} of ${rowCount}`}
        aria-selected={isSelected}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={styles.content}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onSelect(id)}
      >
        <AppText
          variant="captionStrong"
          color={isSelected ? 'accentText' : 'textSecondary'}
          isTabular
        >
          {displayIndex + 1}
        </AppText>
        <AppText numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      </Touchable>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} testID="reorderHandle" style={styles.handle}>
          <Icon
            name="reorder-three"
            size={26}
            color={isSelected ? 'accentText' : 'textSecondary'}
          />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  row: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selectedRow: { zIndex: 1, borderColor: colors.accentText, backgroundColor: tints.accentText },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
  handle: { width: 56, alignItems: 'center', justifyContent: 'center' },
}));
