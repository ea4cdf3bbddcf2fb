import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { ScreenLayoutContext, TOP_LEVEL_LAYOUT } from '@Contexts/ScreenLayoutContext';
import { useSizeClass } from '@Hooks/useSizeClass';
import { BrowseScreen } from '@Screens/Browse/BrowseScreen';
import { InboxScreen } from '@Screens/Inbox/InboxScreen';
import { NextScreen } from '@Screens/Next/NextScreen';
import { TodayScreen } from '@Screens/Today/TodayScreen';
import type { TabParamList } from '@Types/navigation';

import { CurvedTabBar } from './Components/CurvedTabBar';
import { RouteProvider } from './Components/RouteProvider';
import { useNavigationRequests } from './useNavigationRequests';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactNode {
  // The tabs mount after onboarding and stay at the bottom of the stack.
  useNavigationRequests();
  const hasTabBar = useSizeClass() === 'compact';
  return (
    <ScreenLayoutContext value={TOP_LEVEL_LAYOUT}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <RouteProvider>{children}</RouteProvider>}
        tabBar={(props) => hasTabBar && <CurvedTabBar {...props} />}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Inbox" component={InboxScreen} />
        <Tab.Screen name="Next" component={NextScreen} />
        <Tab.Screen name="Browse" component={BrowseScreen} />
      </Tab.Navigator>
    </ScreenLayoutContext>
  );
}
