import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { QueueEntry } from './CommandQueue';

/** Opens the directory in which `AppGroup.swift` and `CommandQueue.kt` write one file per command. */
export function openCommandDirectory(): Directory {
  const appGroup: string = Constants.expoConfig?.extra?.appGroup;
  const parent = Platform.OS === 'ios' ? Paths.appleSharedContainers[appGroup] : Paths.document;
  if (!parent) throw new Error(`The app has no entitlement for appGroup ${appGroup}`);
  const directory = new Directory(parent, 'commands');
  directory.create({ idempotent: true });
  return directory;
}

/** An unreadable file stays in the directory for the next pass, and does not block the others. */
function readCommandFile(file: File): QueueEntry[] {
  function remove(): void {
    if (file.exists) file.delete();
  }

  try {
    return [{ json: file.textSync(), remove }];
  } catch {
    return [];
  }
}

/** A file gets its `.json` name only when it is complete. */
export function listCommandFiles(directory: Directory): QueueEntry[] {
  return directory
    .list()
    .filter((item): item is File => item instanceof File && item.name.endsWith('.json'))
    .flatMap(readCommandFile);
}
