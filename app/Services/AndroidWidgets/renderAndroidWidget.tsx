'use no memo'; // Widget components run outside React, where compiled memoization throws.

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { ColorScheme } from '@Constants/palette';
import { RADII, SPACING } from '@Constants/theme';
import { createAppLink } from '@Domain/ExternalCommands/appLink';
import { selectVisibleRows } from '@Domain/Snapshot/agendaContent';
import { findSnapshotDay } from '@Domain/Snapshot/buildSnapshot';
import type { Snapshot } from '@Domain/Snapshot/snapshot';
import { STALE_NOTICE } from '@Domain/Snapshot/snapshotLabels';
import { buildSnapshotPalette } from '@Domain/Snapshot/snapshotPalette';
import type { Instant } from '@Domain/Time/instant';

import { AgendaWidgetRow } from './Components/AgendaWidgetRow';
import { RoutineWidgetRow } from './Components/RoutineWidgetRow';
import { styles } from './Components/styles';
import { WidgetNotice } from './Components/WidgetNotice';
import { WidgetSection } from './Components/WidgetSection';
import { createWidgetTheme, type WidgetTheme } from './widgetTheme';

/** The names that app.config.ts registers. */
export const WIDGET_NAMES = ['Agenda', 'Routines'] as const;

/** Each row is drawn as a bitmap, once per color scheme. */
const MAX_AGENDA_ROW_COUNT = 15;

interface WidgetContentProps {
  widgetName: string;
  snapshot: Snapshot | undefined;
  now: Instant;
  theme: WidgetTheme;
}

function WidgetContent({ widgetName, snapshot, now, theme }: WidgetContentProps): ReactElement {
  const day = snapshot && findSnapshotDay(snapshot, now);
  if (!day) {
    const url = createAppLink('today');
    return <WidgetNotice notice={STALE_NOTICE} icon="refresh" url={url} theme={theme} />;
  }
  if (widgetName === 'Agenda') {
    const rows = selectVisibleRows(day, now)
      .slice(0, MAX_AGENDA_ROW_COUNT)
      .map((row) => <AgendaWidgetRow key={row.id} row={row} theme={theme} />);
    return (
      <WidgetSection
        section={day.agendaSection}
        rows={rows}
        emptyIcon="sunny"
        hasCaptureButton
        theme={theme}
      />
    );
  }
  if (snapshot.proNotice) {
    const { url } = day.routineSection;
    return <WidgetNotice notice={snapshot.proNotice} icon="lock-closed" url={url} theme={theme} />;
  }
  // Android applies a press at once, so no press is pending and the first state is current.
  const rows = day.routineRows.flatMap((row) =>
    row.states[0] ? (
      <RoutineWidgetRow key={row.id} row={row} state={row.states[0]} theme={theme} />
    ) : (
      []
    ),
  );
  return <WidgetSection section={day.routineSection} rows={rows} emptyIcon="leaf" theme={theme} />;
}

/** Without a `snapshot` that covers `now`, the widget asks the user to open the app. */
export function renderAndroidWidget(
  widgetName: string,
  snapshot: Snapshot | undefined,
  now: Instant,
): Record<ColorScheme, ReactElement> {
  const palette = snapshot?.palette ?? buildSnapshotPalette('indigo');

  function renderInScheme(scheme: ColorScheme): ReactElement {
    const theme = createWidgetTheme(palette, scheme);
    return (
      <FlexWidget
        style={{
          ...styles.filled,
          paddingHorizontal: SPACING.md,
          paddingVertical: SPACING.sm,
          borderRadius: RADII.sheet,
          backgroundColor: theme.resolveColor(palette.background),
        }}
      >
        <WidgetContent widgetName={widgetName} snapshot={snapshot} now={now} theme={theme} />
      </FlexWidget>
    );
  }

  return { light: renderInScheme('light'), dark: renderInScheme('dark') };
}
