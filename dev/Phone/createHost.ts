import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { createDeviceServices } from '@Services/createDeviceServices';
import { createDeviceKeyValueStore } from '@Services/KeyValueStore/createDeviceKeyValueStore';
import { createPersistedStore } from '@Store/persistedStore';

import type { DevHost } from '../DevHost';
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

  const {
    InkCanvas,
    KeyListener,
    files,
    databaseFile,
    keyValueStore,
    haptics,
    system,
    StyledTextInput,
    TimePicker,
  } = createDeviceServices(`dev-${options.scenario}`);
  return {
    options,
    services: {
      InkCanvas,
      KeyListener,
      files,
      databaseFile,
      keyValueStore,
      haptics,
      system,
      StyledTextInput,
      TimePicker,
    },
  };
}
