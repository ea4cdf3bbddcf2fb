import type { IconName } from '@Constants/icons';
import { formatCount } from '@Domain/Text/formatCount';
import { HOUR_MS, MINUTE_MS, type Instant } from '@Domain/Time/instant';

import type { SyncFailure } from './syncError';
import type { SyncLocationKind, SyncStatus } from './syncStatus';

export interface SyncDescription {
  icon: IconName;
  title: string;
  message: string;
  /** Set if sync can continue only after the user has chosen or accepted a location. */
  setUpLabel?: string;
}

const DAY_MS = 24 * HOUR_MS;

function describeFailure(failure: SyncFailure, locationKind: SyncLocationKind): SyncDescription {
  const isICloud = locationKind === 'iCloud';
  const descriptions: Record<SyncFailure, SyncDescription> = {
    offline: {
      icon: 'cloud-offline',
      title: 'You’re offline',
      message: 'Your changes are saved on this device. They will sync as soon as you reconnect.',
    },
    unavailable: {
      icon: 'time',
      title: isICloud ? 'Can’t reach iCloud' : 'Can’t reach your sync folder',
      message: 'Your changes are saved on this device. Daybraid will try again shortly.',
    },
    signedOut: {
      icon: 'person',
      title: 'Sign in to iCloud to sync',
      message: 'Open the Settings app, sign in at the top, and allow Daybraid to use iCloud.',
    },
    storageFull: {
      icon: 'server',
      title: isICloud ? 'iCloud storage is full' : 'Your sync folder is full',
      message: `Your changes are saved on this device. Free some space ${isICloud ? 'under iCloud in the Settings app' : 'where the folder is stored'}, then sync again.`,
    },
    deviceStorageFull: {
      icon: 'server',
      title: 'This device is out of storage',
      message: 'Free some space on this device, then sync again.',
    },
    locationChanged: {
      icon: 'swap-horizontal',
      title: isICloud ? 'Your iCloud account changed' : 'Your sync folder changed',
      message:
        'Sync is paused. Switch back, or continue and merge everything on this device with what is stored there.',
      setUpLabel: isICloud ? 'Sync with this account' : 'Choose folder',
    },
    locationDeleted: {
      icon: 'trash',
      title: 'Removed from iCloud',
      message:
        'Daybraid’s data was deleted from iCloud, so sync is paused. Everything is still on this device.',
      setUpLabel: 'Upload again',
    },
    directoryNotSelected: {
      icon: 'folder',
      title: 'Choose a sync folder',
      message:
        'Pick a folder that an app such as Nextcloud or Syncthing keeps in sync. Then pick the same one on your other Android devices.',
      setUpLabel: 'Choose folder',
    },
    directoryAccessLost: {
      icon: 'lock-closed',
      title: 'Can’t open your sync folder',
      message: 'It was moved, or Daybraid no longer has access. Choose it again to continue.',
      setUpLabel: 'Choose folder',
    },
    updateRequired: {
      icon: 'arrow-up',
      title: 'Update Daybraid to sync',
      message:
        'Another device uses a newer version. Update the app here and sync will continue. Your changes are saved on this device.',
    },
    unreadableBatch: {
      icon: 'hourglass',
      title: 'Some changes haven’t arrived',
      message:
        'Everything else is synced, and Daybraid will keep trying. If this lasts, open Daybraid on your other devices.',
    },
  };
  return descriptions[failure];
}

export function describeSyncStatus(
  status: SyncStatus,
  locationKind: SyncLocationKind,
): SyncDescription {
  if (!status.isActive) {
    const message =
      'Everything stays on this device. Turn on sync to have it on your other devices too.';
    return { icon: 'pause', title: 'Sync is off', message };
  }
  if (status.failure) return describeFailure(status.failure, locationKind);
  if (status.isSyncing || status.pendingCount > 0) {
    return { icon: 'sync', title: 'Syncing…', message: 'You can keep working in the meantime.' };
  }
  const locationName = locationKind === 'iCloud' ? 'iCloud' : 'sync folder';
  const message =
    status.conflictCount > 0
      ? `Another device replaced ${formatCount(status.conflictCount, 'edit')} that you made here. You can review and restore below.`
      : `Everything is saved to your ${locationName}.`;
  return { icon: 'checkmark-sharp', title: 'Up to date', message };
}

export function formatElapsedTime(elapsedMs: number): string {
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < 2 * MINUTE_MS) return 'a minute ago';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} minutes ago`;
  if (elapsedMs < DAY_MS) return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
}

/** Returns one short line, or `undefined` while sync is off or has not been set up. */
export function summarizeSyncStatus(
  { isActive, failure, lastSyncedAt }: SyncStatus,
  locationKind: SyncLocationKind,
  now: Instant,
): string | undefined {
  if (!isActive || failure === 'directoryNotSelected') return undefined;
  if (failure) return describeFailure(failure, locationKind).title;
  return lastSyncedAt === undefined
    ? 'Syncing…'
    : `Synced ${formatElapsedTime(now - lastSyncedAt)}`;
}
