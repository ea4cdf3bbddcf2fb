import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from './KeyValueStore';

export function createDeviceKeyValueStore(storageName: string): KeyValueStore {
  return createMMKV({ id: storageName });
}
