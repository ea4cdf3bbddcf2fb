import { screen } from '@testing-library/react-native';

import { createProject, createTask, parseInstant } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { captureText, pressControl, typeText } from '@test/userActions';

async function openFromBrowse(controlName, taskFields = [], otherRecords = {}) {
  const app = await renderApp({ records: { task: taskFields.map(createTask), ...otherRecords } });
  await pressControl('Browse');
  await pressControl(controlName);
  return app;
}

describe('lists', () => {
  test('Waiting For separates the items to follow up', async () => {
    await openFromBrowse('Waiting For, 2', [
      { title: 'Refund', status: 'waiting' },
      { title: 'Quote', status: 'waiting', followUpDate: '2027-03-10' },
    ]);

    const labels = screen.getAllByText(/^(Time to follow up|Still waiting|Refund|Quote)$/);

    expect(labels.map((label) => label.props.children)).toEqual([
      'Time to follow up',
      'Quote',
      'Still waiting',
      'Refund',
    ]);
  });

  test('activating a Someday item makes it a next action', async () => {
    const { readRecords } = await openFromBrowse('Someday, 1', [
      { title: 'Pottery', status: 'someday' },
    ]);

    await pressControl('Activate Pottery');

    expect(readRecords('task')).toMatchObject([{ status: 'next' }]);
  });

  test('an item added to Reference has no checkbox', async () => {
    await openFromBrowse('Reference');

    await pressControl('Add to Reference');
    await typeText('Title', 'Tyre size');
    await pressControl('Add');

    expect(screen.getByLabelText('Tyre size')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('reopening in the Logbook returns the task to its list', async () => {
    const { readRecords } = await openFromBrowse('Logbook', [
      {
        title: 'Quote',
        status: 'done',
        previousStatus: 'waiting',
        completedAt: parseInstant('2027-03-09T12:00'),
      },
    ]);

    await pressControl('Reopen Quote');

    expect(readRecords('task')).toMatchObject([{ status: 'waiting' }]);
  });
});

describe('Trash', () => {
  function openTrash() {
    const task = {
      id: 'letter',
      title: 'Private letter',
      notes: 'Private notes',
      status: 'trashed',
      previousStatus: 'inbox',
    };
    const ink = {
      id: 'letter',
      data: 'Private sketch',
      createdAt: 1,
      updatedAt: 1,
      updatedByDeviceId: '',
    };
    return openFromBrowse('Trash, 1', [task], { ink: [ink] });
  }

  test('restores a task to its list', async () => {
    const { readRecords } = await openTrash();

    await pressControl('Restore Private letter');

    expect(readRecords('task')).toMatchObject([{ status: 'inbox' }]);
  });

  test('emptying leaves tombstones without text or handwriting', async () => {
    const { runtime } = await openTrash();

    await pressControl('Empty Trash');
    await pressControl('Delete forever');

    const rows = ['task', 'ink'].flatMap((table) =>
      runtime.database.queryRows(`SELECT * FROM ${table}`),
    );
    expect(rows).toMatchObject([{ is_deleted: 1 }, { is_deleted: 1 }]);
    expect(JSON.stringify(rows)).not.toMatch(/private/i);
  });

  test('canceling the confirmation erases nothing', async () => {
    const { readRecords } = await openTrash();

    await pressControl('Empty Trash');
    await pressControl('Cancel');

    expect(readRecords('task')).toMatchObject([{ title: 'Private letter' }]);
  });
});

describe('Search', () => {
  test('finds tasks and projects regardless of case and accents', async () => {
    await openFromBrowse('Search', [{ title: 'Find a café' }, { title: 'Find a vet' }], {
      project: [createProject({ title: 'Café opening' })],
    });

    await typeText('Search text', 'CAFE');

    expect(screen.getAllByText(/^(Find|Café)/).map((label) => label.props.children)).toEqual([
      'Café opening',
      'Find a café',
    ]);
  });

  test('names the limit of an oversized query', async () => {
    await openFromBrowse('Search');

    await typeText('Search text', 'word '.repeat(100));

    expect(screen.getByText(/A search holds up to 200 characters/)).toBeOnTheScreen();
  });
});

describe('repeats and checklists', () => {
  async function openTask(fields = {}) {
    const app = await renderApp({
      records: { task: [createTask({ title: 'Pack', status: 'next', ...fields })] },
    });
    await pressControl(/^Pack/);
    return () => app.readRecords('task')[0];
  }

  test('completing a captured repeat shows its next instance in Upcoming', async () => {
    await openFromBrowse('Upcoming');
    await captureText('Bins every monday');

    await pressControl('Complete Bins');

    expect(screen.getByLabelText(/^Bins/)).toHaveAccessibleName(
      'Bins, Due Mon 22 Mar, Weekly on Mon',
    );
  });

  test('the repeat sheet saves the chosen rule', async () => {
    const readTask = await openTask();

    for (const name of [/^Repeat/, 'Friday', 'Increase interval', 'Save repeat'])
      await pressControl(name);

    expect(readTask().recurrence).toMatchObject({
      frequency: 'weekly',
      interval: 2,
      weekdays: [3, 5],
    });
  });

  test('a step that is still being typed is saved on leaving', async () => {
    const readTask = await openTask();

    await pressControl('Checklist');
    await typeText('New step', 'Passport');
    await pressControl('Add step');
    await typeText('New step', 'Charger');
    await pressControl('Back');

    expect(readTask().checklist).toMatchObject([{ title: 'Passport' }, { title: 'Charger' }]);
  });

  test('steps can be renamed, checked and removed', async () => {
    const checklist = ['Map', 'Hat'].map((title) => ({ id: title, title, isCompleted: false }));
    const readTask = await openTask({ checklist });

    await typeText('Edit step Map', 'City map');
    await pressControl('City map');
    await pressControl('Remove step Hat');

    expect(readTask().checklist).toEqual([{ id: 'Map', title: 'City map', isCompleted: true }]);
  });
});
