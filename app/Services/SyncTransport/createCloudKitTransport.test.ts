import { SyncError } from '@Domain/Sync/syncError';

import { createCloudKitTransport } from './createCloudKitTransport';

let cloudKit, transport;

function createChanges(fields) {
  return {
    value: { savedNames: [], deletedNames: [], changeToken: 'token', hasMore: false, ...fields },
  };
}

function createFailure(code, retryAfterSeconds = 0) {
  return { error: { code, retryAfterSeconds } };
}

function listWithResponses(...responses) {
  for (const response of responses) cloudKit.fetchChanges.mockResolvedValueOnce(response);
  return transport.listBatchNames();
}

beforeEach(() => {
  cloudKit = {
    getAccountId: jest.fn(async () => ({ value: 'account' })),
    createZone: jest.fn(async () => ({ value: true })),
    deleteBatches: jest.fn(async () => ({ value: true })),
    fetchChanges: jest.fn(),
    readBatch: jest.fn(),
    saveBatch: jest.fn(),
  };
  transport = createCloudKitTransport(cloudKit);
});

test('lists every page of changes', async () => {
  const names = await listWithResponses(
    createChanges({ savedNames: ['a-1'], changeToken: 'page-1', hasMore: true }),
    createChanges({ savedNames: ['a-2'] }),
  );

  expect(names).toEqual(['a-1', 'a-2']);
  expect(cloudKit.fetchChanges.mock.calls).toEqual([[null], ['page-1']]);
});

test('removes deleted batches from a later listing', async () => {
  await listWithResponses(createChanges({ savedNames: ['a-1', 'a-2'] }));

  expect(await listWithResponses(createChanges({ deletedNames: ['a-1'] }))).toEqual(['a-2']);
});

test('lists from the start when the change token has expired', async () => {
  await listWithResponses(createChanges({ savedNames: ['a-1'] }));

  const names = await listWithResponses(createFailure(21), createChanges({ savedNames: ['a-2'] }));

  expect(names).toEqual(['a-2']);
});

test('discards the listing of the previous account', async () => {
  await transport.getLocationId();
  await listWithResponses(createChanges({ savedNames: ['a-1'] }));
  cloudKit.getAccountId.mockResolvedValue({ value: 'other' });

  await transport.getLocationId();

  expect(await listWithResponses(createChanges())).toEqual([]);
});

test('creates a zone that does not exist yet', async () => {
  await listWithResponses(createFailure(26), createChanges());

  expect(cloudKit.createZone).toHaveBeenCalledTimes(1);
});

test('does not recreate a zone that the user deleted', async () => {
  await expect(listWithResponses(createFailure(28))).rejects.toThrow('locationDeleted');
  expect(cloudKit.createZone).not.toHaveBeenCalled();
});

test.each([
  [3, 'offline'],
  [9, 'signedOut'],
  [25, 'storageFull'],
])('reports error code %i as %s', async (code, failure) => {
  cloudKit.saveBatch.mockResolvedValue(createFailure(code));

  await expect(transport.saveBatch('a-1', '{}')).rejects.toMatchObject({ failure });
});

test('reports the retry delay of a rate-limited request', async () => {
  await expect(listWithResponses(createFailure(7, 12))).rejects.toMatchObject({
    retryAfterMs: 12_000,
  });
});

test('a missing record is a failure of that batch only', async () => {
  cloudKit.readBatch.mockResolvedValue(createFailure(11));

  await expect(transport.readBatch('a-1')).rejects.not.toBeInstanceOf(SyncError);
});

test('deletes at most 200 batches per request', async () => {
  await transport.deleteBatches(Array.from({ length: 450 }, (_, index) => `a-${index}`));

  expect(cloudKit.deleteBatches.mock.calls.map(([names]) => names.length)).toEqual([200, 200, 50]);
});
