import { render, screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import { createRuntimeLoader } from '@Background/appRuntime';
import { createSqlJsDatabase } from '@dev/Fakes/createSqlJsDatabase';
import { createTestServices } from '@test/createTestServices';
import { createTask } from '@test/factories';
import { renderApp, restartApp, startApp } from '@test/renderApp';
import { advanceTime, captureText, pressControl } from '@test/userActions';

import {
  failKeyValueWrites,
  FAULTY_RESPONSES,
  injectServiceFaults,
  truncateTaskRow,
} from './injectFaults';
import { AppLauncher } from '../../app/AppLauncher';

const records = {
  task: ['Pay rent', 'Book train'].map((title) =>
    createTask({ id: title, title, due: '2027-03-10' }),
  ),
};

function launchApp(services) {
  render(<AppLauncher services={services} getRuntime={createRuntimeLoader(services)} />);
  return advanceTime(0);
}

test('a corrupt database is reported and can be exported', async () => {
  const connection = new (await initSqlJs()).Database(new Uint8Array(4_096).fill(7));
  const databaseFile = {
    openConnection: () => createSqlJsDatabase(connection),
    shareFile: jest.fn(async () => undefined),
  };
  await launchApp({ ...(await createTestServices()), databaseFile });

  await pressControl('Export data file');

  expect(screen.getByText(/The data file on this device is damaged/)).toBeOnTheScreen();
  expect(databaseFile.shareFile).toHaveBeenCalledTimes(1);
});

test('a database from a newer version is refused and left intact', async () => {
  const services = await createTestServices({ records });
  const database = services.databaseFile.openConnection();
  const [{ user_version: version }] = database.queryRows('PRAGMA user_version');
  database.executeScript(`PRAGMA user_version = ${version + 1}`);
  await launchApp(services);
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();

  database.executeScript(`PRAGMA user_version = ${version}`);
  await pressControl('Try again');

  expect(screen.getByText('Pay rent')).toBeOnTheScreen();
});

test('Today reports a corrupt row until the user dismisses it', async () => {
  const services = await createTestServices({ records });
  truncateTaskRow(services.databaseFile.openConnection(), 'Book train');
  const app = await startApp(services);
  expect(screen.getByText('Couldn’t read 1 saved item')).toBeOnTheScreen();

  await pressControl('Dismiss');
  await restartApp(app);

  expect(screen.queryByText('Couldn’t read 1 saved item')).toBeNull();
  expect(screen.getByText('Pay rent')).toBeOnTheScreen();
});

test('a capture on a full disk keeps its text, and saves once space is freed', async () => {
  const { services, readRecords } = await renderApp();
  const writeSpy = failKeyValueWrites(services);
  await captureText('buy milk');
  expect(screen.getAllByText(/out of storage/)).not.toHaveLength(0);

  writeSpy.mockRestore();
  await pressControl('Add to Inbox');

  expect(readRecords('task')).toMatchObject([{ title: 'buy milk' }]);
});

test('the notification banner can be dismissed on a full disk', async () => {
  const { services } = await renderApp({ notificationPermission: 'denied' });
  failKeyValueWrites(services);

  await pressControl('Dismiss');

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test.each(Object.entries(FAULTY_RESPONSES))(
  'when every service %s, Today says so and shows the tasks',
  async (_fault, respond) => {
    const services = await createTestServices({ records });
    injectServiceFaults(services, respond);

    await startApp(services);
    await advanceTime(20_000);

    expect(screen.getByText('Couldn’t read your calendar')).toBeOnTheScreen();
    expect(screen.getByText('Couldn’t update reminders')).toBeOnTheScreen();
    expect(screen.getByText('Pay rent')).toBeOnTheScreen();
  },
);
