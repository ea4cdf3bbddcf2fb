'use no memo'; // Widget components run outside React, where compiled memoization throws.

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { AgendaRow } from '@Domain/Snapshot/snapshot';

import { styles } from './styles';
import { WidgetText } from './WidgetText';
import { createLinkAction } from '../clickActions';
import type { WidgetTheme } from '../widgetTheme';

interface AgendaWidgetRowProps {
  row: AgendaRow;
  theme: WidgetTheme;
}

export function AgendaWidgetRow({ row, theme }: AgendaWidgetRowProps): ReactElement {
  const { palette, resolveColor } = theme;
  const color = resolveColor(row.color);
  return (
    <FlexWidget
      {...createLinkAction(row.url)}
      accessibilityLabel={`${row.title}, ${row.detail}`}
      style={styles.listItem}
    >
      <FlexWidget style={{ ...styles.card, backgroundColor: resolveColor(row.color, 0.13) }}>
        <FlexWidget style={{ width: 4, height: 28, borderRadius: 2, backgroundColor: color }} />
        <FlexWidget style={styles.labels}>
          <WidgetText text={row.title} variant="callout" color={resolveColor(palette.text)} />
          <WidgetText text={row.detail} variant="micro" color={color} />
        </FlexWidget>
      </FlexWidget>
    </FlexWidget>
  );
}
