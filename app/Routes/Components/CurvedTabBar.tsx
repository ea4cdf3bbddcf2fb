import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CAPTURE_BUTTON_SIZE, CaptureButton } from '@Components/Capture/CaptureButton';
import type { IconName } from '@Constants/icons';
import { SPACING } from '@Constants/theme';
import { countTasksByStatus } from '@Domain/Tasks/selectTasksByStatus';
import { useRecords } from '@Hooks/useRecords';
import type { TabParamList } from '@Types/navigation';

import { TabBarFade } from './TabBarFade';
import { TabBarShape } from './TabBarShape';
import { TabButton } from './TabButton';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Today: { selected: 'sunny', unselected: 'sunny-outline' },
  Inbox: { selected: 'file-tray', unselected: 'file-tray-outline' },
  Next: { selected: 'flash', unselected: 'flash-outline' },
  Browse: { selected: 'grid', unselected: 'grid-outline' },
};

const BAR_HEIGHT = 58;
const BUTTON_OVERHANG = 27;

export function CurvedTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { width } = useWindowDimensions();
  const inboxCount = useRecords((records) => countTasksByStatus(records.tasks, 'inbox'));
  const centerIndex = Math.ceil(state.routes.length / 2);

  const tabButtons = state.routes.map((route, index) => {
    const name = route.name as keyof TabParamList;
    const isSelected = index === state.index;
    return (
      <TabButton
        key={route.key}
        label={name}
        icon={isSelected ? TAB_ICONS[name].selected : TAB_ICONS[name].unselected}
        isSelected={isSelected}
        badgeCount={name === 'Inbox' ? inboxCount : 0}
        onPress={() => navigation.navigate(name)}
      />
    );
  });

  // The container includes the overhang, because Android does not hit-test outside a parent.
  return (
    <View style={styles.container}>
      <TabBarFade width={width} height={BUTTON_OVERHANG + BAR_HEIGHT} />
      <TabBarShape width={width} height={BAR_HEIGHT + Math.max(insets.bottom, SPACING.sm)} />
      <View role="tablist" style={[styles.tabs, { left: insets.left, right: insets.right }]}>
        {tabButtons.slice(0, centerIndex)}
        <View style={styles.centerSpacer} />
        {tabButtons.slice(centerIndex)}
      </View>
      <View style={styles.captureButton}>
        <CaptureButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  tabs: {
    position: 'absolute',
    top: BUTTON_OVERHANG,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
  },
  centerSpacer: { width: CAPTURE_BUTTON_SIZE + SPACING.xxl },
  captureButton: { position: 'absolute', top: 0, alignSelf: 'center' },
});
