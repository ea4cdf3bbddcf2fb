import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ScreenLayoutContext, type ScreenLayout } from '@Contexts/ScreenLayoutContext';
import { InboxScreen } from '@Screens/Inbox/InboxScreen';
import { TodayScreen } from '@Screens/Today/TodayScreen';
import type { TabParamList } from '@Types/navigation';

import { CurvedTabBar } from './Components/CurvedTabBar';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_SCREEN_LAYOUT: ScreenLayout = { isTopLevel: true, hasCaptureButton: true };

export function Tabs(): ReactNode {
  return (
    <ScreenLayoutContext value={TAB_SCREEN_LAYOUT}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <CurvedTabBar {...props} />}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Inbox" component={InboxScreen} />
      </Tab.Navigator>
    </ScreenLayoutContext>
  );
}
