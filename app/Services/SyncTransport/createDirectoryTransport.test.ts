import { MemoryKeyValueStore } from '@test/MemoryKeyValueStore';

import { createDirectoryTransport } from './createDirectoryTransport';

const DIRECTORY_URI = 'content://provider/tree/1';
let directorySync, keyValueStore, transport;

beforeEach(async () => {
  directorySync = {
    listFiles: jest.fn(async () => [
      { name: 'a-1.daybraid.json', uri: 'content://provider/document/2' },
      { name: 'budget-2027.json', uri: 'content://provider/document/3' },
      { name: 'a-2.daybraid.json.tmp', uri: 'content://provider/document/4' },
    ]),
    readFile: jest.fn(async (uri) => `content of ${uri}`),
    createFile: jest.fn(async () => undefined),
    deleteFile: jest.fn(async () => true),
  };
  keyValueStore = new MemoryKeyValueStore();
  transport = createDirectoryTransport(directorySync, async () => DIRECTORY_URI, keyValueStore);
  await transport.setUpLocation();
  await transport.listBatchNames();
});

test('has no location after the picker is canceled', async () => {
  const cancelPicker = async () => undefined;
  transport = createDirectoryTransport(directorySync, cancelPicker, new MemoryKeyValueStore());

  expect(await transport.setUpLocation()).toBe(false);
  await expect(transport.getLocationId()).rejects.toThrow('directoryNotSelected');
});

test('keeps the directory after a restart', async () => {
  transport = createDirectoryTransport(directorySync, jest.fn(), keyValueStore);

  expect(await transport.getLocationId()).toBe(DIRECTORY_URI);
});

test('ignores unrelated and temporary files', async () => {
  expect(await transport.listBatchNames()).toEqual(['a-1']);
});

test('reads a batch through its document URI', async () => {
  expect(await transport.readBatch('a-1')).toBe('content of content://provider/document/2');
});

test('saves a batch as a new file', async () => {
  await transport.saveBatch('a-3', '{}');

  expect(directorySync.createFile).toHaveBeenCalledWith(DIRECTORY_URI, 'a-3.daybraid.json', '{}');
});

test('deletes only batch files', async () => {
  await transport.deleteBatches(['a-1', 'budget-2027']);

  expect(directorySync.deleteFile.mock.calls).toEqual([['content://provider/document/2']]);
});

test.each([
  ['ERR_DIRECTORY_ACCESS', 'directoryAccessLost'],
  ['ERR_STORAGE_FULL', 'storageFull'],
])('reports %s as %s', async (code, failure) => {
  directorySync.createFile.mockRejectedValue({ code });

  await expect(transport.saveBatch('a-3', '{}')).rejects.toMatchObject({ failure });
});
