import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  CURRENT_TIME_MARKER_HEIGHT,
  CurrentTimeMarker,
} from '@Components/Agenda/CurrentTimeMarker';
import { getMinuteOffset, useGridMetrics } from '@Components/TimeGrid/gridMetrics';
import { toGridMinute } from '@Domain/CalendarGrid/minuteRange';
import type { Interval } from '@Domain/Time/interval';
import { useCurrentMinute } from '@Hooks/useTime';

export function CurrentTimeLine({ dayInterval }: { dayInterval: Interval }): ReactNode {
  const offset = getMinuteOffset(toGridMinute(useCurrentMinute(), dayInterval), useGridMetrics());
  return (
    <CurrentTimeMarker style={[styles.line, { top: offset - CURRENT_TIME_MARKER_HEIGHT / 2 }]} />
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
