'use no memo'; // Widget components run outside React, where compiled memoization throws.

import type { ReactElement } from 'react';
import { FlexWidget, ListWidget } from 'react-native-android-widget';

import type { IconName } from '@Constants/icons';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import type { SnapshotSection } from '@Domain/Snapshot/snapshot';
import { CAPTURE_LINK } from '@Domain/Snapshot/snapshotLabels';

import { createCircleStyle, styles } from './styles';
import { WidgetIcon } from './WidgetIcon';
import { WidgetNotice } from './WidgetNotice';
import { WidgetText } from './WidgetText';
import { createLinkAction } from '../clickActions';
import type { WidgetTheme } from '../widgetTheme';

interface WidgetSectionProps {
  section: SnapshotSection;
  rows: ReactElement[];
  emptyIcon: IconName;
  hasCaptureButton?: boolean;
  theme: WidgetTheme;
}

function CaptureButton({ theme: { palette, resolveColor } }: { theme: WidgetTheme }): ReactElement {
  return (
    <FlexWidget
      {...createLinkAction(CAPTURE_LINK.url)}
      accessibilityLabel={CAPTURE_LINK.label}
      style={createCircleStyle(MIN_TOUCH_SIZE)}
    >
      <FlexWidget
        style={{ ...createCircleStyle(36), backgroundColor: resolveColor(palette.accent) }}
      >
        <WidgetIcon name="add" size={24} color={resolveColor(palette.onAccent)} />
      </FlexWidget>
    </FlexWidget>
  );
}

/** A header above scrolling `rows`, or above the section's notice if there are none. */
export function WidgetSection({
  section,
  rows,
  emptyIcon,
  hasCaptureButton,
  theme,
}: WidgetSectionProps): ReactElement {
  const { palette, resolveColor } = theme;
  const { title, subtitle, url, emptyNotice } = section;
  return (
    <FlexWidget style={styles.filled}>
      <FlexWidget style={{ ...styles.row, width: 'match_parent', marginBottom: SPACING.sm }}>
        <FlexWidget
          {...createLinkAction(url)}
          accessibilityLabel={`${title}, ${subtitle}`}
          style={{ ...styles.labels, paddingLeft: SPACING.xs, paddingVertical: 2 }}
        >
          <WidgetText text={title} variant="heading" color={resolveColor(palette.text)} />
          <WidgetText
            text={subtitle}
            variant="caption"
            color={resolveColor(palette.textSecondary)}
          />
        </FlexWidget>
        {hasCaptureButton && <CaptureButton theme={theme} />}
      </FlexWidget>
      {rows.length === 0 ? (
        <WidgetNotice notice={emptyNotice} icon={emptyIcon} url={url} theme={theme} />
      ) : (
        <ListWidget>{rows}</ListWidget>
      )}
    </FlexWidget>
  );
}
