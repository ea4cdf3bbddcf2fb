import type { SqlDatabase } from '@Services/SqlDatabase/SqlDatabase';
import type { TestServices } from '@test/createTestServices';

export const FAULTY_RESPONSES = {
  rejects: () => Promise.reject(new Error('Native failure')),
  hangs: () => new Promise(() => undefined),
};

/** The asynchronous methods that the app calls without a user action. */
export function injectServiceFaults(services: TestServices, respond: () => Promise<unknown>) {
  const methodsByService = [
    [services.deviceCalendar, ['getPermission', 'listCalendars', 'listEvents']],
    [services.notifier, ['getAccess', 'listPending', 'listDelivered', 'schedule', 'cancel']],
    [services.billing.store, ['listProducts', 'listPurchases']],
    [services.syncTransport, ['getLocationId', 'listBatchNames', 'readBatch', 'saveBatch']],
  ];
  for (const [service, methodNames] of methodsByService) {
    for (const name of methodNames) jest.spyOn(service, name).mockImplementation(respond);
  }
}

/** Makes every write fail with the error that react-native-mmkv throws on a full disk. */
export function failKeyValueWrites({ keyValueStore }: TestServices) {
  return jest.spyOn(keyValueStore, 'set').mockImplementation((key) => {
    throw new Error(`MMKV.set(...): Failed to set value for key "${key}"!`);
  });
}

export function truncateTaskRow(database: SqlDatabase, taskId: string) {
  database.executeMany('UPDATE task SET data = substr(data, 1, 12) WHERE id = ?', [[taskId]]);
}
