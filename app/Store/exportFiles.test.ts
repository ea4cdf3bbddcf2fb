import { parse } from 'papaparse';

import { readUndeletedRecords } from '@Database/transferQueries';
import { selectDefaultLists } from '@Domain/Import/planImport';
import { createTestRuntime } from '@test/createTestServices';
import {
  createArea,
  createContext,
  createInterval,
  createProject,
  createTask,
} from '@test/factories';
import { parseLines } from '@test/importFiles';

import { createTaskCsvFile } from './exportFiles';
import { importTasks, previewImport } from './importTasks';

async function exportCsv(records) {
  return createTaskCsvFile(await createTestRuntime({ records }));
}

function selectFile(file) {
  return { ...selectDefaultLists(parseLines([], file)), includesCompleted: true };
}

async function importIntoEmptyApp(file) {
  const runtime = await createTestRuntime();
  await importTasks(runtime, selectFile(file));
  return (type = 'task') => readUndeletedRecords(runtime.database, type);
}

const FORMULA_TEXTS = [
  '=SUM(A1)',
  '+1 555 0100',
  '-5 degrees',
  '@home',
  '=1+1\nsecond line',
  "'=1+1",
];

test.each([...FORMULA_TEXTS, '\t=1+1'])(
  'the text %j stays text in a spreadsheet',
  async (notes) => {
    const { text } = await exportCsv({ task: [createTask({ notes })] });

    expect(parse(text, { header: true }).data[0].Notes).toBe(`'${notes}`);
  },
);

test('escaped text imports as it was', async () => {
  const file = await exportCsv({ task: FORMULA_TEXTS.map((notes) => createTask({ notes })) });

  expect(parseLines([], file).lists[0].tasks.map((task) => task.notes)).toEqual(FORMULA_TEXTS);
});

test('the CSV lists open tasks, then completed ones, and omits the Trash', async () => {
  const { text } = await exportCsv({
    task: ['done', 'trashed', 'next'].map((status) => createTask({ status })),
  });

  expect(parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Status: 'next' },
    { Status: 'done' },
  ]);
});

test('the CSV imports into an empty app with the fields of its tasks', async () => {
  const fields = {
    title: 'Order "Café" tiles, 20 × 20',
    notes: 'Blue;\nmatte',
    status: 'waiting',
    assigneeName: 'The supplier',
    followUpDate: '2027-03-15',
    due: '2027-03-30',
    deferUntil: '2027-03-11',
    ...createInterval('09:00', '10:15', '2027-03-12'),
    estimateMin: 45,
    flagged: true,
    recurrence: {
      frequency: 'monthly',
      interval: 2,
      basis: 'completion',
      anchorDate: '2027-01-30',
      startTime: '09:00',
    },
    checklist: [{ id: 'item-0', title: 'Measure', isCompleted: true }],
  };

  const readRecords = await importIntoEmptyApp(await exportCsv({ task: [createTask(fields)] }));

  expect(readRecords()).toMatchObject([fields]);
});

test('the CSV imports into an empty app with its projects and contexts', async () => {
  const project = createProject({ title: 'Kitchen' });
  const task = createTask({ projectId: project.id, contextIds: ['home'] });

  const readRecords = await importIntoEmptyApp(
    await exportCsv({ task: [task], project: [project], context: [createContext('home')] }),
  );

  const [{ projectId, contextIds }] = readRecords();
  expect(readRecords('project')).toMatchObject([{ id: projectId, title: 'Kitchen' }]);
  expect(readRecords('context')).toMatchObject([{ id: contextIds[0], name: 'home' }]);
});

test('an imported project gets the area that all its tasks share', async () => {
  const file = await exportCsv({
    area: [createArea({ id: 'home', title: 'Home' })],
    project: [createProject({ id: 'kitchen', areaId: 'home' })],
    task: [createTask({ projectId: 'kitchen' })],
  });

  const readRecords = await importIntoEmptyApp(file);

  expect(readRecords('area')).toMatchObject([
    { id: readRecords('project')[0].areaId, title: 'Home' },
  ]);
});

test('an imported task joins the stored area of the same title', async () => {
  const file = await exportCsv({
    area: [createArea({ id: 'exported', title: 'HOME' })],
    task: [createTask({ areaId: 'exported' })],
  });
  const runtime = await createTestRuntime({
    records: { area: [createArea({ id: 'stored', title: 'Home' })] },
  });

  expect(previewImport(runtime, selectFile(file)).changes).toMatchObject([
    { type: 'task', record: { areaId: 'stored' } },
  ]);
});

test('importing the CSV into the app that exported it writes nothing', async () => {
  const project = createProject({ status: 'completed' });
  const task = [createTask(), createTask({ status: 'done', projectId: project.id })];
  const runtime = await createTestRuntime({ records: { task, project: [project] } });

  expect(previewImport(runtime, selectFile(createTaskCsvFile(runtime))).changes).toEqual([]);
});
