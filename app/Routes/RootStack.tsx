import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@Contexts/RuntimeContext';
import { useSizeClass } from '@Hooks/useSizeClass';
import { AboutScreen } from '@Screens/About/AboutScreen';
import { AreaDetailScreen } from '@Screens/AreaDetail/AreaDetailScreen';
import { AreasScreen } from '@Screens/Areas/AreasScreen';
import { CalendarScreen } from '@Screens/Calendar/CalendarScreen';
import { ClarifyScreen } from '@Screens/Clarify/ClarifyScreen';
import { ClassFormScreen } from '@Screens/ClassForm/ClassFormScreen';
import { ClassScheduleScreen } from '@Screens/ClassSchedule/ClassScheduleScreen';
import { ContextDetailScreen } from '@Screens/ContextDetail/ContextDetailScreen';
import { ContextFormScreen } from '@Screens/ContextForm/ContextFormScreen';
import { ContextsScreen } from '@Screens/Contexts/ContextsScreen';
import { DeadlinesScreen } from '@Screens/Deadlines/DeadlinesScreen';
import { FocusScreen } from '@Screens/Focus/FocusScreen';
import { HandwritingScreen } from '@Screens/Handwriting/HandwritingScreen';
import { ImportScreen } from '@Screens/Import/ImportScreen';
import { OnboardingScreen } from '@Screens/Onboarding/OnboardingScreen';
import { PerspectiveScreen } from '@Screens/Perspective/PerspectiveScreen';
import { PerspectiveEditorScreen } from '@Screens/PerspectiveEditor/PerspectiveEditorScreen';
import { PlanDayScreen } from '@Screens/PlanDay/PlanDayScreen';
import { ProjectDetailScreen } from '@Screens/ProjectDetail/ProjectDetailScreen';
import { ProjectFormScreen } from '@Screens/ProjectForm/ProjectFormScreen';
import { ProjectsScreen } from '@Screens/Projects/ProjectsScreen';
import { ReorderScreen } from '@Screens/Reorder/ReorderScreen';
import { RestoreScreen } from '@Screens/Restore/RestoreScreen';
import { RoutineDetailScreen } from '@Screens/RoutineDetail/RoutineDetailScreen';
import { RoutineFormScreen } from '@Screens/RoutineForm/RoutineFormScreen';
import { RoutinesScreen } from '@Screens/Routines/RoutinesScreen';
import { SearchScreen } from '@Screens/Search/SearchScreen';
import { SettingsScreen } from '@Screens/Settings/SettingsScreen';
import { SyncScreen } from '@Screens/Sync/SyncScreen';
import { TaskDetailScreen } from '@Screens/TaskDetail/TaskDetailScreen';
import { TaskListScreen } from '@Screens/TaskList/TaskListScreen';
import { VisibleCalendarsScreen } from '@Screens/VisibleCalendars/VisibleCalendarsScreen';
import { WeeklyReviewScreen } from '@Screens/WeeklyReview/WeeklyReviewScreen';
import type { RootStackParamList } from '@Types/navigation';

import { CenteredPage } from './Components/CenteredPage';
import { createPaneNavigator } from './Panes/createPaneNavigator';
import { RouteLayout } from './Panes/RouteLayout';
import { renderWithProGate, type ScreenLayoutProps } from './proRoutes';
import { Tabs } from './Tabs';

const Stack = createPaneNavigator<RootStackParamList>();

// From iOS 26 the back gesture starts anywhere by default, which conflicts with swiping a row.
const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  fullScreenGestureEnabled: false,
};

// A native modal presentation would cover the sheets and toasts, which are hosted at the root.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
};

// Beside the sidebar, its destinations replace each other as tabs do.
const DESTINATION_OPTIONS: NativeStackNavigationOptions = {
  animation: 'none',
  gestureEnabled: false,
};

function renderScreenLayout(layoutProps: ScreenLayoutProps): ReactElement {
  return <RouteLayout route={layoutProps.route}>{renderWithProGate(layoutProps)}</RouteLayout>;
}

export function RootStack(): ReactNode {
  const hasSidebar = useSizeClass() !== 'compact';
  const isOnboarding = useStore(useRuntime().onboardingStore, (state) => state.step !== 'complete');
  if (isOnboarding) {
    return (
      <Stack.Navigator>
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          layout={({ children }) => <CenteredPage>{children}</CenteredPage>}
          options={{ headerShown: false }}
        />
      </Stack.Navigator>
    );
  }
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="VisibleCalendars" component={VisibleCalendarsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="RoutineDetail" component={RoutineDetailScreen} />
      <Stack.Screen name="TaskList" component={TaskListScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="Areas" component={AreasScreen} />
      <Stack.Screen name="AreaDetail" component={AreaDetailScreen} />
      <Stack.Screen name="Contexts" component={ContextsScreen} />
      <Stack.Screen name="ContextDetail" component={ContextDetailScreen} />
      <Stack.Screen name="Reorder" component={ReorderScreen} />
      <Stack.Screen name="Deadlines" component={DeadlinesScreen} />
      <Stack.Screen name="Perspective" component={PerspectiveScreen} />
      <Stack.Screen name="ClassSchedule" component={ClassScheduleScreen} />
      <Stack.Group screenOptions={hasSidebar ? DESTINATION_OPTIONS : undefined}>
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="Calendar" component={CalendarScreen} />
        <Stack.Screen name="Routines" component={RoutinesScreen} />
        <Stack.Screen name="WeeklyReview" component={WeeklyReviewScreen} />
        <Stack.Screen
          name="Focus"
          component={FocusScreen}
          options={hasSidebar ? undefined : MODAL_OPTIONS}
        />
      </Stack.Group>
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="ClassForm" component={ClassFormScreen} />
        <Stack.Screen name="PlanDay" component={PlanDayScreen} />
        <Stack.Screen name="PerspectiveEditor" component={PerspectiveEditorScreen} />
        <Stack.Screen name="Clarify" component={ClarifyScreen} />
        <Stack.Screen name="RoutineForm" component={RoutineFormScreen} />
        <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
        <Stack.Screen name="ContextForm" component={ContextFormScreen} />
        <Stack.Screen
          name="Handwriting"
          component={HandwritingScreen}
          // A stroke that starts at the edge must not close the screen.
          options={{ gestureEnabled: false }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
