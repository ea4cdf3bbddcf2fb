import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createRuntimeLoader } from '@Background/appRuntime';
import { createDeviceServices } from '@Services/createDeviceServices';

import { AppLauncher } from './app/AppLauncher';

const services = createDeviceServices('daybraid');
const getRuntime = createRuntimeLoader(services);

registerRootComponent(() => createElement(AppLauncher, { services, getRuntime }));
