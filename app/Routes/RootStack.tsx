import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ClarifyScreen } from '@Screens/Clarify/ClarifyScreen';
import { TaskDetailScreen } from '@Screens/TaskDetail/TaskDetailScreen';
import type { RootStackParamList } from '@Types/navigation';

import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A native modal presentation would cover the sheets and toasts, which are hosted at the root.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
};

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="Clarify" component={ClarifyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
