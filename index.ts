import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createRuntimeLoader } from '@Background/appRuntime';
import { handleNotificationPresses } from '@Background/Notifications/handleNotificationPresses';
import { registerAndroidWidgets } from '@Services/AndroidWidgets/registerAndroidWidgets';
import { createDeviceServices } from '@Services/createDeviceServices';
import { reloadOnTimeZoneChange } from '@Services/System/reloadOnTimeZoneChange';

import { AppLauncher } from './app/AppLauncher';

const services = createDeviceServices('daybraid');
const getRuntime = createRuntimeLoader(services);

reloadOnTimeZoneChange();
handleNotificationPresses(services.notifier, getRuntime);
if (Platform.OS === 'android')
  registerAndroidWidgets(services, () => getRuntime().flushBackgroundTasks());
registerRootComponent(() => createElement(AppLauncher, { services, getRuntime }));
