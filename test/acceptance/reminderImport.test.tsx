import { screen } from '@testing-library/react-native';

import { createReminderList } from '@dev/Scenarios/sampleReminders';
import { createProject } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';
import { openSettingsRow } from '@test/openSettingsRow';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

const GARDEN_LIST = createReminderList('Garden', [{ title: 'Sow beans' }, { title: 'Weed' }]);
const KITCHEN_LIST = createReminderList('Kitchen', [{ title: 'Order tiles' }]);

async function openReminderLists(lists, options = {}) {
  const app = await renderApp(options);
  app.services.deviceReminders.lists = lists;
  await openSettingsRow('Import tasks');
  await pressControl('Import from Reminders');
  return app;
}

test('importing the same list twice gives one project and no duplicate tasks', async () => {
  const { readRecords } = await openReminderLists([GARDEN_LIST], { entitlement: 'none' });
  await pressControl('Preview import');
  await pressControl('Import 2 tasks');
  await pressControl('Done');

  await pressControl('Import tasks');
  await pressControl('Import from Reminders');
  await pressControl('Preview import');
  expect(screen.getByText('Skipped: 2 already in Daybraid.')).toBeOnTheScreen();
  await pressControl('Done');

  expect(readRecords('project')).toMatchObject([{ title: 'Garden' }]);
  expect(readRecords('task')).toMatchObject([{ title: 'Sow beans' }, { title: 'Weed' }]);
});

test('a deselected list is not imported', async () => {
  const { readRecords } = await openReminderLists([GARDEN_LIST, KITCHEN_LIST]);

  await pressControl(/^Garden/);
  await pressControl('Preview import');
  await pressControl('Import 1 task');

  expect(readRecords('project')).toMatchObject([{ title: 'Kitchen' }]);
});

test('the preview shows the tasks and writes nothing', async () => {
  const { readRecords } = await openReminderLists([GARDEN_LIST]);

  await pressControl('Preview import');

  expect(screen.getByText('Sow beans')).toBeOnTheScreen();
  expect(readRecords('task')).toEqual([]);
});

test('on the free tier, a list past the limit arrives on hold, and the preview says so', async () => {
  const records = { project: [createProject(), createProject()] };
  const { readRecords } = await openReminderLists([GARDEN_LIST, KITCHEN_LIST], {
    entitlement: 'none',
    records,
  });

  await pressControl('Preview import');
  expect(screen.getByText('1 list arrives on hold')).toBeOnTheScreen();
  await pressControl('Import 3 tasks');

  expect(readRecords('project').slice(2)).toMatchObject([
    { title: 'Garden', status: 'active' },
    { title: 'Kitchen', status: 'onHold' },
  ]);
});

test('a failed import shows the cause and can be retried', async () => {
  const { runtime, readRecords } = await openReminderLists([GARDEN_LIST]);
  await pressControl('Preview import');
  failNextWrite(runtime);

  await pressControl('Import 2 tasks');
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  await pressControl('Import 2 tasks');

  expect(readRecords('task')).toHaveLength(2);
});

test('without permission, a banner leads to the system settings', async () => {
  const { services } = await openReminderLists([GARDEN_LIST], { calendarPermission: 'denied' });

  await pressControl('Open Settings');

  expect(services.system.settingsOpenCount).toBe(1);
});
