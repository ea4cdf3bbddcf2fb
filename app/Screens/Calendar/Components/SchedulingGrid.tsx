import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { IconButton } from '@Components/Base/IconButton';
import { HorizontalSwipe } from '@Components/Layout/HorizontalSwipe';
import { HourLabels } from '@Components/TimeGrid/HourLabels';
import { SPACING } from '@Constants/theme';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import type { LocalDate } from '@Domain/Time/localDate';
import { createStyles } from '@Hooks/createStyles';

import { DayColumn } from './DayColumn';
import { PeriodTransition } from './PeriodTransition';
import { TaskDrawer } from './TaskDrawer';
import { DragContext } from '../Drag/DragContext';
import { DraggedCard } from '../Drag/DraggedCard';
import { SlotPreview } from '../Drag/SlotPreview';
import { useDropHandler } from '../Drag/useDropHandler';
import { useTaskDrag } from '../Drag/useTaskDrag';
import { useHourScrolling, type PeriodViewHandle } from '../hooks/useHourScrolling';
import { useScrollAnchor } from '../hooks/useScrollAnchor';

interface SchedulingGridProps {
  /** One per column. */
  agendas: readonly DayAgenda[];
  selectedDate: LocalDate;
  handleRef: Ref<PeriodViewHandle>;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onSwipe: (periodOffset: number) => void;
}

/** The scrolling hours and the drawer, with dragging between them. */
export function SchedulingGrid({
  agendas,
  selectedDate,
  handleRef,
  isZoomed,
  onZoomChange,
  onSwipe,
}: SchedulingGridProps): ReactNode {
  const styles = useStyles();
  const startDate = agendas[0]?.date ?? selectedDate;
  const taskDrag = useTaskDrag(useDropHandler(startDate));
  const { controls, viewportRef, scrollRef, scrollOffset, dropTarget } = taskDrag;
  const scrollToInitialHour = useHourScrolling(scrollRef, agendas, handleRef);
  const { onViewportLayout, saveAnchor, restoreAnchor } = useScrollAnchor(scrollRef, scrollOffset);

  function toggleZoom(): void {
    saveAnchor();
    onZoomChange(!isZoomed);
  }

  function handleContentSizeChange(): void {
    scrollToInitialHour();
    restoreAnchor();
  }

  return (
    <DragContext value={controls}>
      <View
        ref={viewportRef}
        collapsable={false}
        style={styles.viewport}
        onLayout={onViewportLayout}
      >
        <Animated.ScrollView
          ref={scrollRef}
          testID="timeGrid"
          onContentSizeChange={handleContentSizeChange}
        >
          <HorizontalSwipe style={styles.content} onSwipe={onSwipe}>
            <HourLabels />
            <PeriodTransition startDate={startDate} style={styles.columns}>
              {agendas.map((agenda, columnIndex) => (
                <DayColumn key={columnIndex} agenda={agenda} />
              ))}
            </PeriodTransition>
            {controls.activeSubject && (
              <SlotPreview dropTarget={dropTarget} startDate={startDate} />
            )}
          </HorizontalSwipe>
        </Animated.ScrollView>
        <View style={styles.topDivider} />
        <IconButton
          icon={isZoomed ? 'contract' : 'expand'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          color="textSecondary"
          backgroundColor="surfaceRaised"
          isRound
          disabled={controls.activeSubject !== undefined}
          style={styles.zoomButton}
          onPress={toggleZoom}
        />
        {controls.activeSubject && (
          <DraggedCard subject={controls.activeSubject} taskDrag={taskDrag} startDate={startDate} />
        )}
      </View>
      <TaskDrawer selectedDate={selectedDate} />
    </DragContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The dragged card is a child of the viewport, and must be drawn over the drawer.
  viewport: { flex: 1, zIndex: 1 },
  content: { flexDirection: 'row', overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  zoomButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.sm },
  topDivider: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
}));
