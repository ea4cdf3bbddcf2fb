import type { StoreRuntime } from '@Store/storeRuntime';

/** Makes the next transaction fail as SQLite does on a full disk. */
export function failNextWrite({ database }: StoreRuntime) {
  jest.spyOn(database, 'runTransaction').mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
}
