import { screen } from '@testing-library/react-native';

import { createBackupFile } from '@Store/exportFiles';
import { createTestRuntime } from '@test/createTestServices';
import { createTask } from '@test/factories';
import { TODOIST_HEADER } from '@test/importFiles';
import { openSettingsRow } from '@test/openSettingsRow';
import { killApp, renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

/** Uses a device that has no reminders store. */
async function chooseImportFiles(...files) {
  const app = await renderApp({ entitlement: 'none' });
  app.services.deviceReminders.isAvailable = false;
  app.services.files.selectedFiles = files;
  await openSettingsRow('Import tasks');
  await pressControl('Choose a file');
  return app;
}

async function chooseBackup(file, options = {}) {
  const app = await renderApp({ entitlement: 'none', ...options });
  app.services.files.selectedFiles = [file];
  await openSettingsRow('Restore a backup');
  await pressControl('Choose a backup');
  return app;
}

function createTodoistFile(fileName: string, dateText = '') {
  return { fileName, text: `${TODOIST_HEADER}\ntask,Measure,4,1,${dateText}\n` };
}

test('several files are imported together', async () => {
  const { readRecords } = await chooseImportFiles(
    createTodoistFile('Garden.csv'),
    createTodoistFile('Kitchen.csv'),
  );

  await pressControl('Preview import');
  await pressControl('Import 2 tasks');

  expect(readRecords('project')).toMatchObject([{ title: 'Garden' }, { title: 'Kitchen' }]);
});

test('an ambiguous date is read in the order that the user picks', async () => {
  const { readRecords } = await chooseImportFiles(createTodoistFile('Garden.csv', '4/5/2027'));

  await pressControl('Month first');
  await pressControl('Preview import');
  await pressControl('Import 1 task');

  expect(readRecords('task')).toMatchObject([{ due: '2027-04-05' }]);
});

test('an unreadable file is named with its cause', async () => {
  await chooseImportFiles(createTodoistFile('Garden.csv'), {
    fileName: 'takeout.zip',
    text: '\uFFFD',
  });

  expect(screen.getByText(/takeout\.zip.*unzip it first/)).toBeOnTheScreen();
});

test('an oversized file is refused by its reported size', async () => {
  await chooseImportFiles({ ...createTodoistFile('Garden.csv'), byteCount: 80 * 1024 * 1024 });

  expect(screen.getByText(/At 80 MB, this is too large/)).toBeOnTheScreen();
});

test('a device without a reminders store offers only files', async () => {
  await chooseImportFiles();

  expect(screen.getByLabelText('Choose a file')).toBeEnabled();
  expect(screen.queryByLabelText('Import from Reminders')).toBeNull();
});

test('a backup exported after Pro has lapsed restores on another device', async () => {
  const firstApp = await renderApp({
    entitlement: 'lapsed',
    records: { task: [createTask({ title: 'Sow' })] },
  });
  await openSettingsRow(/^Export a backup/);
  killApp(firstApp);

  const { readRecords } = await chooseBackup(firstApp.services.files.sharedFiles[0]);
  expect(readRecords('task')).toEqual([]);
  await pressControl('Restore 1 item');

  expect(readRecords('task')).toMatchObject([{ title: 'Sow' }]);
});

test('a restore keeps customized settings by default', async () => {
  const file = createBackupFile(await createTestRuntime({ records: { task: [createTask()] } }));
  const { runtime } = await chooseBackup(file, { settings: { digestTime: '06:15' } });

  await pressControl('Restore 1 item');

  expect(runtime.settingsStore.getState().digestTime).toBe('06:15');
});

test('a truncated backup is refused with its cause', async () => {
  await chooseBackup({ fileName: 'backup.json', text: '{"format":"daybraid-backup","vers' });

  expect(screen.getByText(/cut off/)).toBeOnTheScreen();
});

test('a failed export shows the cause', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

  await openSettingsRow(/^Export tasks as CSV/);

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});
