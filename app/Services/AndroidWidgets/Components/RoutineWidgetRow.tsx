'use no memo'; // Widget components run outside React, where compiled memoization throws.

import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import type { RoutineRow, RoutineRowState } from '@Domain/Snapshot/snapshot';

import { createCircleStyle, styles } from './styles';
import { WidgetIcon } from './WidgetIcon';
import { WidgetText } from './WidgetText';
import { createCommandAction, createLinkAction } from '../clickActions';
import type { WidgetTheme } from '../widgetTheme';

const RING_SIZE = 34;
const RING_RADIUS = 15;

interface RoutineWidgetRowProps {
  row: RoutineRow;
  state: RoutineRowState;
  theme: WidgetTheme;
}

function ProgressRing({ row, state, theme }: RoutineWidgetRowProps): ReactElement {
  const color = theme.resolveColor(theme.palette.routine);
  const center = RING_SIZE / 2;
  const circumference = 2 * Math.PI * RING_RADIUS;
  const geometry = `cx="${center}" cy="${center}" r="${RING_RADIUS}" fill="none" stroke-width="3"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${RING_SIZE} ${RING_SIZE}">
    <circle ${geometry} stroke="${theme.resolveColor(theme.palette.routine, 0.22)}"/>
    <circle ${geometry} stroke="${color}" transform="rotate(-90 ${center} ${center})"
      stroke-dasharray="${state.progress * circumference} ${circumference}"/>
  </svg>`;
  return (
    <OverlapWidget>
      <SvgWidget svg={svg} style={{ width: RING_SIZE, height: RING_SIZE }} />
      <FlexWidget style={createCircleStyle(RING_SIZE)}>
        <WidgetIcon name={row.icon} size={15} color={color} />
      </FlexWidget>
    </OverlapWidget>
  );
}

export function RoutineWidgetRow({ row, state, theme }: RoutineWidgetRowProps): ReactElement {
  const { palette, resolveColor } = theme;
  const { detail, isDone, canLog } = state;
  const clickAction = canLog
    ? createCommandAction({ type: 'logRoutine', payload: { routineId: row.id } })
    : createLinkAction(row.url);
  const badgeColor = resolveColor(palette.routine, isDone ? 1 : 0.18);
  return (
    <FlexWidget
      {...clickAction}
      accessibilityLabel={`${canLog ? 'Log' : 'Open'} ${row.title}, ${detail}`}
      style={styles.listItem}
    >
      <FlexWidget style={{ ...styles.card, backgroundColor: resolveColor(palette.surface) }}>
        <ProgressRing row={row} state={state} theme={theme} />
        <FlexWidget style={styles.labels}>
          <WidgetText text={row.title} variant="callout" color={resolveColor(palette.text)} />
          <WidgetText text={detail} variant="micro" color={resolveColor(palette.textSecondary)} />
        </FlexWidget>
        {(isDone || canLog) && (
          <FlexWidget style={{ ...createCircleStyle(30), backgroundColor: badgeColor }}>
            <WidgetIcon
              name={isDone ? 'checkmark' : 'add'}
              size={18}
              color={resolveColor(isDone ? palette.background : palette.routine)}
            />
          </FlexWidget>
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
