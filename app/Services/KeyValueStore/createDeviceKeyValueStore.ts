import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from './KeyValueStore';

export function createDeviceKeyValueStore(storageName: string): KeyValueStore {
  // By default, one checksum error makes MMKV discard every key.
  return createMMKV({ id: storageName, recoveryStrategy: 'recover-on-error' });
}
