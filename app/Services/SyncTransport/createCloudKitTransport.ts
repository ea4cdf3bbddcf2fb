import { splitIntoChunks } from '@Domain/Collections/splitIntoChunks';
import { SyncError, type SyncFailure } from '@Domain/Sync/syncError';
import { SECOND_MS } from '@Domain/Time/instant';

import type { SyncTransport } from './SyncTransport';

interface CloudKitError {
  /** The raw value of `CKError.Code`. */
  code: number;
  retryAfterSeconds: number;
}

type CloudKitResult<Value> = Promise<{ value: Value } | { error: CloudKitError }>;

interface ZoneChanges {
  savedNames: string[];
  deletedNames: string[];
  changeToken: string;
  hasMore: boolean;
}

/** Implemented in modules/cloudkit-sync. */
export interface CloudKitSyncModule {
  getInstallationId(): string;
  getAccountId(): CloudKitResult<string>;
  createZone(): CloudKitResult<true>;
  fetchChanges(changeToken: string | null): CloudKitResult<ZoneChanges>;
  readBatch(name: string): CloudKitResult<string>;
  saveBatch(name: string, content: string): CloudKitResult<true>;
  deleteBatches(names: string[]): CloudKitResult<true>;
}

const ERROR_CODES = {
  networkUnavailable: 3,
  networkFailure: 4,
  serviceUnavailable: 6,
  requestRateLimited: 7,
  notAuthenticated: 9,
  changeTokenExpired: 21,
  zoneBusy: 23,
  quotaExceeded: 25,
  zoneNotFound: 26,
  userDeletedZone: 28,
  managedAccountRestricted: 32,
  accountTemporarilyUnavailable: 36,
};

const FAILURES_BY_CODE: Record<number, SyncFailure> = {
  [ERROR_CODES.networkUnavailable]: 'offline',
  [ERROR_CODES.networkFailure]: 'offline',
  [ERROR_CODES.serviceUnavailable]: 'unavailable',
  [ERROR_CODES.requestRateLimited]: 'unavailable',
  [ERROR_CODES.zoneBusy]: 'unavailable',
  [ERROR_CODES.notAuthenticated]: 'signedOut',
  [ERROR_CODES.managedAccountRestricted]: 'signedOut',
  [ERROR_CODES.accountTemporarilyUnavailable]: 'signedOut',
  [ERROR_CODES.quotaExceeded]: 'storageFull',
  [ERROR_CODES.userDeletedZone]: 'locationDeleted',
};

/** CloudKit rejects a request with more than about 400 items. */
const MAX_REQUEST_ITEM_COUNT = 200;

function unwrapResult<Value>(result: Awaited<CloudKitResult<Value>>): Value {
  if ('value' in result) return result.value;
  const { code, retryAfterSeconds } = result.error;
  const failure = FAILURES_BY_CODE[code];
  if (failure) throw new SyncError(failure, retryAfterSeconds * SECOND_MS);
  throw new Error(`CloudKit request failed with code ${code}`);
}

export function createCloudKitTransport(cloudKit: CloudKitSyncModule): SyncTransport {
  let accountId: string | undefined;
  /** The zone's batch names as of `changeToken`, so that a listing fetches only the difference. */
  let listing: { names: string[]; changeToken: string } | undefined;

  async function fetchChanges(): Promise<ZoneChanges> {
    const result = await cloudKit.fetchChanges(listing?.changeToken ?? null);
    const errorCode = 'error' in result ? result.error.code : undefined;
    const isZoneMissing = errorCode === ERROR_CODES.zoneNotFound;
    if (!isZoneMissing && errorCode !== ERROR_CODES.changeTokenExpired) return unwrapResult(result);

    listing = undefined;
    if (isZoneMissing) unwrapResult(await cloudKit.createZone());
    return unwrapResult(await cloudKit.fetchChanges(null));
  }

  async function listBatchNames(): Promise<string[]> {
    const { savedNames, deletedNames, changeToken, hasMore } = await fetchChanges();
    const names = [...(listing?.names ?? []), ...savedNames].filter(
      (name) => !deletedNames.includes(name),
    );
    listing = { names, changeToken };
    return hasMore ? listBatchNames() : names;
  }

  return {
    locationKind: 'iCloud',
    listBatchNames,
    getInstallationId: () => cloudKit.getInstallationId(),
    async getLocationId() {
      const currentAccountId = unwrapResult(await cloudKit.getAccountId());
      if (currentAccountId !== accountId) listing = undefined;
      accountId = currentAccountId;
      return accountId;
    },
    async setUpLocation() {
      listing = undefined;
      return unwrapResult(await cloudKit.createZone());
    },
    readBatch: async (name) => unwrapResult(await cloudKit.readBatch(name)),
    async saveBatch(name, content) {
      unwrapResult(await cloudKit.saveBatch(name, content));
    },
    async deleteBatches(names) {
      for (const requestNames of splitIntoChunks(names, MAX_REQUEST_ITEM_COUNT)) {
        unwrapResult(await cloudKit.deleteBatches(requestNames));
      }
    },
  };
}
