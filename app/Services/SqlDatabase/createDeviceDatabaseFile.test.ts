import { openDatabaseSync } from 'expo-sqlite';
import initSqlJs from 'sql.js';

import { createExpoSqliteMock } from '@test/NativeMocks/createExpoSqliteMock';

import { createDeviceDatabaseFile } from './createDeviceDatabaseFile';

jest.mock('expo-file-system', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('react-native-share', () => ({}));

let databaseFile, database;

function insertItems(...names) {
  const parameterRows = names.map((name) => [name]);
  database.runTransaction(() => database.executeMany('INSERT INTO item VALUES (?)', parameterRows));
}

beforeEach(async () => {
  const connection = new (await initSqlJs()).Database();
  openDatabaseSync.mockReset().mockReturnValue(createExpoSqliteMock(connection));
  databaseFile = createDeviceDatabaseFile('test.db');
  database = databaseFile.openConnection();
  database.executeScript('CREATE TABLE item (name TEXT NOT NULL); PRAGMA max_page_count = 3');
});

test.each([
  ['database or disk is full', 'x'.repeat(100_000)],
  ['NOT NULL constraint failed', null],
])('after "%s", the transaction is rolled back and the next one commits', (message, value) => {
  expect(() => insertItems('rolled back', value)).toThrow(message);

  insertItems('committed');

  expect(database.queryRows('SELECT name FROM item')).toEqual([{ name: 'committed' }]);
});

test('a retry reuses the native connection', () => {
  databaseFile.openConnection();

  expect(openDatabaseSync).toHaveBeenCalledTimes(1);
});
