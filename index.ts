import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createRuntimeLoader } from '@Background/appRuntime';
import { handleNotificationPresses } from '@Background/Notifications/handleNotificationPresses';
import { createDeviceServices } from '@Services/createDeviceServices';

import { AppLauncher } from './app/AppLauncher';

const services = createDeviceServices('daybraid');
const getRuntime = createRuntimeLoader(services);

handleNotificationPresses(services.notifier, getRuntime);
registerRootComponent(() => createElement(AppLauncher, { services, getRuntime }));
