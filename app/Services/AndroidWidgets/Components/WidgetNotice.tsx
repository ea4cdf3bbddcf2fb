'use no memo'; // Widget components run outside React, where compiled memoization throws.

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { IconName } from '@Constants/icons';
import type { Notice } from '@Domain/Snapshot/snapshot';

import { styles } from './styles';
import { WidgetIcon } from './WidgetIcon';
import { WidgetText } from './WidgetText';
import { createLinkAction } from '../clickActions';
import type { WidgetTheme } from '../widgetTheme';

interface WidgetNoticeProps {
  notice: Notice;
  icon: IconName;
  url: string;
  theme: WidgetTheme;
}

export function WidgetNotice({ notice, icon, url, theme }: WidgetNoticeProps): ReactElement {
  const { palette, resolveColor } = theme;
  return (
    <FlexWidget
      {...createLinkAction(url)}
      accessibilityLabel={`${notice.title}. ${notice.message}`}
      style={{ ...styles.filled, ...styles.centered, flexGap: 2 }}
    >
      <WidgetIcon name={icon} size={26} color={resolveColor(palette.accentText)} />
      <WidgetText
        text={notice.title}
        variant="bodyStrong"
        color={resolveColor(palette.text)}
        isCentered
      />
      <WidgetText
        text={notice.message}
        variant="caption"
        color={resolveColor(palette.textSecondary)}
        isCentered
      />
    </FlexWidget>
  );
}
