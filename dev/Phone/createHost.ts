import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { createDeviceServices } from '@Services/createDeviceServices';
import { createDeviceKeyValueStore } from '@Services/KeyValueStore/createDeviceKeyValueStore';
import { createPersistedStore } from '@Store/persistedStore';

import { HOST_SERVICE_NAMES, type DevHost } from '../DevHost';
import { DEV_OPTION_VALUES, devOptionsSchema } from '../devOptions';

type OptionName = keyof typeof DEV_OPTION_VALUES;

/** Each dev menu item selects its option's next value and reloads the app. */
export async function createHost(): Promise<DevHost> {
  const optionsStore = createPersistedStore(
    createDeviceKeyValueStore('dev-options'),
    'options',
    devOptionsSchema,
  );
  const options = optionsStore.getState();

  function selectNextValue(name: OptionName): void {
    const values: readonly string[] = DEV_OPTION_VALUES[name];
    optionsStore.updateState({
      [name]: values[(values.indexOf(options[name]) + 1) % values.length],
    });
    void reloadAppAsync();
  }

  const optionNames = Object.keys(DEV_OPTION_VALUES) as OptionName[];
  await registerDevMenuItems(
    optionNames.map((name) => ({
      name: `${name}: ${options[name]}`,
      callback: () => selectNextValue(name),
    })),
  );

  const deviceServices = createDeviceServices(`dev-${options.scenario}`);
  const serviceEntries = HOST_SERVICE_NAMES.map((name) => [name, deviceServices[name]]);
  return { options, services: Object.fromEntries(serviceEntries) as DevHost['services'] };
}
