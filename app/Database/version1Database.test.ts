import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from '@dev/Fakes/createSqlJsDatabase';
import { parseRecordChange } from '@Domain/Records/parseRecordChange';
// The database fixture holds the records of this backup, and one row in each other table.
import version1Backup from '@test/fixtures/version1/backup.json';

import { isCommandApplied } from './appliedCommandQueries';
import { readConflicts } from './conflictQueries';
import { countCorruptRows } from './corruptRowQueries';
import { migrateDatabase } from './migrations';
import { readStoredVersions } from './recordQueries';
import { searchTasks } from './taskQueries';
import { readUndeletedRecords } from './transferQueries';
import { readBatchKeys } from './uploadIndexQueries';

const SCHEMA_QUERY = 'SELECT sql FROM sqlite_master ORDER BY name';
let database;

async function openDatabase(bytes) {
  const openedDatabase = createSqlJsDatabase(new (await initSqlJs()).Database(bytes));
  migrateDatabase(openedDatabase);
  return openedDatabase;
}

beforeAll(async () => {
  database = await openDatabase(readFileSync('test/fixtures/version1/daybraid.db'));
});

test('migrates to the schema of a new database', async () => {
  const newDatabase = await openDatabase();

  expect(database.queryRows(SCHEMA_QUERY)).toEqual(newDatabase.queryRows(SCHEMA_QUERY));
});

test.each(Object.entries(version1Backup.records))(
  'every %s record is unchanged and valid',
  (type, expectedRecords) => {
    const records = readUndeletedRecords(database, type).map(
      (record) => parseRecordChange(type, record).record,
    );

    expect(new Set(records)).toEqual(new Set(expectedRecords));
  },
);

test('keeps a tombstone', () => {
  expect(readStoredVersions(database, 'task', ['erased']).get('erased').deletedAt).toBe(
    Date.parse('2026-01-01T12:00Z'),
  );
});

test('search finds a completed task', () => {
  expect(searchTasks(database, new Map(), [{ text: 'venues', projectIds: [] }], 10)).toMatchObject([
    { title: 'Shortlist three venues' },
  ]);
});

test('keeps the local-only rows', () => {
  expect(readConflicts(database, 10)).toMatchObject([{ record: { title: 'Replaced edit' } }]);
  expect(readBatchKeys(database, ['device-1'])).toEqual([{ type: 'task', id: 'record-22' }]);
  expect(isCommandApplied(database, 'watch:1')).toBe(true);
  expect(countCorruptRows(database)).toEqual({ totalCount: 1, unacknowledgedCount: 0 });
});
