import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { createRuntimeLoader } from '@Background/appRuntime';

import { AppLauncher } from '../app/AppLauncher';
import { createFakeServices } from './Fakes/createFakeServices';
import { seedScenarioOnce } from './Scenarios/seedScenario';

async function createApp(): Promise<ReactNode> {
  const { createHost } =
    Platform.OS === 'web'
      ? await import('./Browser/createHost')
      : await import('./Phone/createHost');
  const host = await createHost();
  const services = {
    ...createFakeServices(host.options, host.services.keyValueStore),
    ...host.services,
  };
  seedScenarioOnce(host.options.scenario, services);
  return <AppLauncher services={services} getRuntime={createRuntimeLoader(services)} />;
}

const appPromise = createApp();

function DevApp(): ReactNode {
  return use(appPromise);
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
