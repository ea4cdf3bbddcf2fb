import { parseSearchQuery } from '@Domain/Lists/searchQuery';
import { createTestRuntime } from '@test/createTestServices';
import { createProject, createTask } from '@test/factories';

import { queryClosedTasks, searchTasks } from './taskQueries';

const TASK_FIELDS = [
  { title: 'Old invoice', status: 'done', completedAt: 1 },
  { title: 'Recent invoice', status: 'done', completedAt: 2 },
  { title: 'Open invoice', status: 'next' },
  { title: 'Trashed invoice', status: 'trashed' },
  { title: 'Erased invoice', deletedAt: 1 },
  { title: 'Update Résumé' },
  { title: 'Train to Łódź' },
  { title: 'Mum’s present' },
  { title: '歯医者を予約する' },
  { title: 'Paint', notes: 'Warm white' },
  { title: 'Pack', checklist: [{ id: '1', title: 'Passport', isCompleted: false }] },
  { title: 'Book flights', projectId: 'trip' },
  { title: 'Pay 50% of C:\\tax_2027' },
];

let runtime;

beforeAll(async () => {
  const project = [createProject({ id: 'trip', title: 'Lisbon' })];
  runtime = await createTestRuntime({ records: { project, task: TASK_FIELDS.map(createTask) } });
});

function searchTitles(query, limit = 50) {
  const { projects, tasks } = runtime.recordStore.getState();
  const terms = parseSearchQuery(query, projects);
  return searchTasks(runtime.database, tasks, terms, limit).map((task) => task.title);
}

test.each([
  ['RESUME', 'Update Résumé'],
  ['lodz', 'Train to Łódź'],
  ["mum's", 'Mum’s present'],
  ['予約', '歯医者を予約する'],
  ['white', 'Paint'],
  ['passport', 'Pack'],
  ['lisbon', 'Book flights'],
  ['flights  lisbon', 'Book flights'],
])('"%s" finds "%s"', (query, expectedTitle) => {
  expect(searchTitles(query)).toEqual([expectedTitle]);
});

test.each(['%', '_', '\\'])('the character %s matches only itself', (query) => {
  expect(searchTitles(query)).toEqual(['Pay 50% of C:\\tax_2027']);
});

test.each(['  ', 'paint lisbon', "' OR 1=1 --"])('"%s" finds nothing', (query) => {
  expect(searchTitles(query)).toEqual([]);
});

test('a query past the length limit is not run', () => {
  expect(searchTitles('paint '.repeat(20_000))).toEqual([]);
});

test('lists open tasks before completed ones, and omits deleted ones', () => {
  expect(searchTitles('invoice')).toEqual(['Open invoice', 'Recent invoice', 'Old invoice']);
});

test('the limit applies across lists', () => {
  expect(searchTitles('invoice', 2)).toEqual(['Open invoice', 'Recent invoice']);
});

test('the first page of the Logbook has the latest completions', () => {
  expect(queryClosedTasks(runtime.database, 'done', 1)).toMatchObject([
    { title: 'Recent invoice' },
  ]);
});
