import { Platform } from 'react-native';

import { listCommandFiles, openCommandDirectory } from './commandDirectory';
import type { CommandQueue } from './CommandQueue';
import {
  receiveIosQuickActions,
  receiveIosShares,
  receiveLinks,
  receiveWatchCommands,
} from './commandSources';
import { MemoryCommandQueue } from './MemoryCommandQueue';
import type { Clock } from '../Clock/Clock';

export function createDeviceCommandQueue(clock: Clock): CommandQueue {
  const memoryQueue = new MemoryCommandQueue(clock);
  // On Android, modules/external-commands writes shares and quick actions to the directory.
  const sources =
    Platform.OS === 'ios'
      ? [receiveIosShares, receiveLinks, receiveIosQuickActions, receiveWatchCommands]
      : [receiveLinks];

  return {
    enqueueJson: (json) => memoryQueue.enqueueJson(json),
    listEntries: () => [...listCommandFiles(openCommandDirectory()), ...memoryQueue.listEntries()],
    subscribe(onChange) {
      const subscriptions = [
        ...sources.flatMap((receiveCommands) => receiveCommands(memoryQueue)),
        { remove: memoryQueue.subscribe(onChange) },
        // An intent that opens the app can write its file after the foreground event.
        openCommandDirectory().watch(onChange),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
