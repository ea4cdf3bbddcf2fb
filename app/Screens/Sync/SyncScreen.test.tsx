import { act, screen } from '@testing-library/react-native';

import { mergeRecords } from '@Background/Sync/mergeRecords';
import { insertConflicts } from '@Database/conflictQueries';
import { commitChanges } from '@Store/commitChanges';
import { createTask, parseInstant } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';
import { renderApp } from '@test/renderApp';
import { captureText, pressControl } from '@test/userActions';

async function openSyncScreen(options = {}) {
  const app = await renderApp(options);
  await pressControl('Browse');
  await pressControl('Settings');
  await pressControl(/^Sync,/);
  return app;
}

test('Browse shows when sync last succeeded', async () => {
  await renderApp();

  await pressControl('Browse');

  expect(screen.getByText('Synced just now')).toBeOnTheScreen();
});

test('counts the changes that are waiting', async () => {
  const { services } = await openSyncScreen();
  services.network.setOnline(false);

  await captureText('buy milk');

  expect(screen.getByText('1 change')).toBeOnTheScreen();
});

test('the switch turns sync off', async () => {
  await openSyncScreen();

  await pressControl('Sync with iCloud');

  expect(screen.getByText('Sync is off')).toBeOnTheScreen();
});

test('Sync now clears a failure whose cause is gone', async () => {
  const { services } = await openSyncScreen({ cloudState: 'storageFull' });
  expect(screen.getByText('iCloud storage is full')).toBeOnTheScreen();
  services.syncTransport.failure = undefined;

  await pressControl('Sync now');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

test('choosing a directory starts sync', async () => {
  await openSyncScreen({ cloudState: 'directoryNotSelected' });

  await pressControl('Choose folder');

  expect(screen.getByText('Everything is saved to your sync folder.')).toBeOnTheScreen();
});

async function createConflict(app) {
  const localTask = createTask({ title: 'Pack', notes: 'local notes', due: '2027-03-11' });
  const updatedAt = parseInstant('2027-03-10T09:30');
  const remoteTask = { ...localTask, notes: 'remote notes', due: undefined, updatedAt };
  await act(async () => {
    commitChanges(app.runtime, [{ type: 'task', record: localTask }], 'local');
    mergeRecords(
      app.runtime,
      [{ type: 'task', record: remoteTask }],
      [app.services.syncTransport.installationId],
    );
  });
}

test('a replaced edit can be restored after Pro has lapsed', async () => {
  const app = await renderApp({ entitlement: 'lapsed' });
  await createConflict(app);
  for (const label of ['Browse', 'Settings', /^Sync,/, /^Pack, Edited here/])
    await pressControl(label);

  await pressControl('Restore my edit');

  expect(app.readRecords('task')).toMatchObject([{ notes: 'local notes' }]);
});

test('a resolved conflict leaves a list of more than one page', async () => {
  const { runtime } = await openSyncScreen();
  const conflicts = Array.from({ length: 22 }, (_, index) => ({
    type: 'task',
    record: createTask({ title: `Edit ${index}`, updatedAt: index }),
  }));
  insertConflicts(runtime.database, conflicts);
  act(() => runtime.syncEngine.refreshStatus());

  await pressControl(/^Edit 21,/);
  await pressControl('Done');

  expect(screen.queryByLabelText(/^Edit 21,/)).toBeNull();
});

describe('a conflict', () => {
  let app;

  beforeEach(async () => {
    app = await openSyncScreen();
    await createConflict(app);
    await pressControl(/^Pack, Edited here/);
  });

  test('shows the differing values of both versions', () => {
    for (const text of ['local notes', 'Tomorrow', 'remote notes', 'None']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('can be restored', async () => {
    await pressControl('Restore my edit');

    expect(app.readRecords('task')).toMatchObject([{ notes: 'local notes' }]);
    expect(screen.queryByText('Replaced edits')).toBeNull();
  });

  test('can be discarded', async () => {
    await pressControl('Keep current version');

    expect(app.readRecords('task')).toMatchObject([{ notes: 'remote notes' }]);
    expect(screen.queryByText('Replaced edits')).toBeNull();
  });

  test('returns when its restoration is undone', async () => {
    await pressControl('Restore my edit');

    await pressControl('Undo');

    expect(app.readRecords('task')).toMatchObject([{ notes: 'remote notes' }]);
    expect(screen.getByText('Replaced edits')).toBeOnTheScreen();
  });

  test('stays open if the write fails', async () => {
    failNextWrite(app.runtime);

    await pressControl('Restore my edit');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByText('local notes')).toBeOnTheScreen();
  });
});
