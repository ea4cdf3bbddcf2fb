import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from '@dev/Fakes/createSqlJsDatabase';

import { migrateDatabase } from './migrations';

const FIRST_MIGRATION = "CREATE TABLE item (name TEXT); INSERT INTO item VALUES ('first');";
let database;

beforeEach(async () => {
  database = createSqlJsDatabase(new (await initSqlJs()).Database());
  migrateDatabase(database, [FIRST_MIGRATION]);
});

test('runs only the migrations after the stored version', () => {
  migrateDatabase(database, [FIRST_MIGRATION, 'ALTER TABLE item ADD COLUMN size INTEGER']);

  expect(database.queryRows('SELECT * FROM item')).toEqual([{ name: 'first', size: null }]);
});

test('rolls back a migration that fails', () => {
  expect(() => migrateDatabase(database, [FIRST_MIGRATION, 'DELETE FROM item; INVALID'])).toThrow();
  expect(database.queryRows('SELECT * FROM item')).toEqual([{ name: 'first' }]);
});

test('refuses a database from a newer version', () => {
  expect(() => migrateDatabase(database, [])).toThrow('newer version of Daybraid');
});
