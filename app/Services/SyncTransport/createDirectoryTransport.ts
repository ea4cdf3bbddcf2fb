import { SyncError, type SyncFailure } from '@Domain/Sync/syncError';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

import type { SyncTransport } from './SyncTransport';

interface DirectoryFile {
  name: string;
  uri: string;
}

/** Implemented in modules/directory-sync. */
export interface DirectorySyncModule {
  getInstallationId(): string;
  listFiles(directoryUri: string): Promise<DirectoryFile[]>;
  readFile(fileUri: string): Promise<string>;
  createFile(directoryUri: string, name: string, content: string): Promise<void>;
  deleteFile(fileUri: string): Promise<boolean>;
}

const DIRECTORY_URI_KEY = 'syncDirectoryUri';
const FILE_SUFFIX = '.daybraid.json';
const FAILURES_BY_CODE: Record<string, SyncFailure> = {
  ERR_DIRECTORY_ACCESS: 'directoryAccessLost',
  ERR_STORAGE_FULL: 'storageFull',
};

function rethrowNativeError(error: { code?: string }): never {
  const failure = FAILURES_BY_CODE[error.code ?? ''];
  throw failure ? new SyncError(failure) : error;
}

/** `pickDirectory` resolves with a tree URI that has a persisted permission, unless canceled. */
export function createDirectoryTransport(
  directorySync: DirectorySyncModule,
  pickDirectory: () => Promise<string | undefined>,
  keyValueStore: KeyValueStore,
): SyncTransport {
  /** A document URI is opaque, so a file can be found only through a listing. */
  let batchFiles: DirectoryFile[] = [];

  function getDirectoryUri(): string {
    const directoryUri = keyValueStore.getString(DIRECTORY_URI_KEY);
    if (directoryUri === undefined) throw new SyncError('directoryNotSelected');
    return directoryUri;
  }

  /** Some providers allow several files with one name. */
  function findFiles(batchName: string): DirectoryFile[] {
    return batchFiles.filter((file) => file.name === batchName + FILE_SUFFIX);
  }

  return {
    locationKind: 'directory',
    getInstallationId: () => directorySync.getInstallationId(),
    getLocationId: async () => getDirectoryUri(),
    async setUpLocation() {
      const directoryUri = await pickDirectory();
      if (directoryUri !== undefined) keyValueStore.set(DIRECTORY_URI_KEY, directoryUri);
      return directoryUri !== undefined;
    },
    async listBatchNames() {
      const files = await directorySync.listFiles(getDirectoryUri()).catch(rethrowNativeError);
      batchFiles = files.filter((file) => file.name.endsWith(FILE_SUFFIX));
      return batchFiles.map((file) => file.name.slice(0, -FILE_SUFFIX.length));
    },
    async readBatch(name) {
      const [file] = findFiles(name);
      if (!file) throw new Error(`Batch ${name} is not in the last directory listing`);
      return directorySync.readFile(file.uri);
    },
    async saveBatch(name, content) {
      await directorySync
        .createFile(getDirectoryUri(), name + FILE_SUFFIX, content)
        .catch(rethrowNativeError);
    },
    async deleteBatches(names) {
      for (const file of names.flatMap(findFiles)) {
        await directorySync.deleteFile(file.uri).catch(rethrowNativeError);
      }
    },
  };
}
