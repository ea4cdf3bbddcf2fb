import { requireNativeModule } from 'expo';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

import { createCloudKitTransport, type CloudKitSyncModule } from './createCloudKitTransport';
import { createDirectoryTransport, type DirectorySyncModule } from './createDirectoryTransport';
import type { SyncTransport } from './SyncTransport';

async function pickDirectory(): Promise<string | undefined> {
  const permission = await StorageAccessFramework.requestDirectoryPermissionsAsync();
  return permission.granted ? permission.directoryUri : undefined;
}

export function createDeviceSyncTransport(keyValueStore: KeyValueStore): SyncTransport {
  if (Platform.OS === 'ios') {
    return createCloudKitTransport(requireNativeModule<CloudKitSyncModule>('CloudKitSync'));
  }
  const directorySync = requireNativeModule<DirectorySyncModule>('DirectorySync');
  return createDirectoryTransport(directorySync, pickDirectory, keyValueStore);
}
