import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { HorizontalSwipe } from '@Components/Layout/HorizontalSwipe';
import { getMinuteOffset, useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { HourLabels } from '@Components/TimeGrid/HourLabels';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import type { DayAgenda } from '@Domain/Agenda/dayAgenda';
import { getInitialGridMinute } from '@Domain/CalendarGrid/getInitialGridMinute';
import type { LocalDate } from '@Domain/Time/localDate';
import { createStyles } from '@Hooks/createStyles';
import { useSettings } from '@Hooks/useSettings';

import { DayColumn } from './DayColumn';
import { PeriodTransition } from './PeriodTransition';
import { TaskDrawer } from './TaskDrawer';
import { DragContext } from '../Drag/DragContext';
import { DraggedCard } from '../Drag/DraggedCard';
import { SlotPreview } from '../Drag/SlotPreview';
import { useDropHandler } from '../Drag/useDropHandler';
import { useTaskDrag } from '../Drag/useTaskDrag';

interface SchedulingGridProps {
  /** One per column. */
  agendas: readonly DayAgenda[];
  selectedDate: LocalDate;
  onSwipe: (periodOffset: number) => void;
}

/** The scrolling hours and the drawer, with dragging between them. */
export function SchedulingGrid({ agendas, selectedDate, onSwipe }: SchedulingGridProps): ReactNode {
  const styles = useStyles();
  const metrics = useGridMetrics();
  const { clock } = useServices();
  const { planningStartTime } = useSettings();
  const startDate = agendas[0]?.date ?? selectedDate;
  const taskDrag = useTaskDrag(useDropHandler(startDate));
  const { controls, viewportRef, scrollRef, dropTarget } = taskDrag;
  const hasInitialOffset = useRef(false);

  function scrollToInitialHour(): void {
    if (hasInitialOffset.current) return;
    hasInitialOffset.current = true;
    const minute = getInitialGridMinute(agendas, clock.getNow(), planningStartTime);
    scrollRef.current?.scrollTo({
      y: Math.max(getMinuteOffset(minute, metrics) - SPACING.lg, 0),
      animated: false,
    });
  }

  return (
    <DragContext value={controls}>
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <Animated.ScrollView
          ref={scrollRef}
          testID="timeGrid"
          onContentSizeChange={scrollToInitialHour}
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
  topDivider: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
}));
