import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as taskMetadata from '@Components/Tasks/useTaskMetadata';
import { trashTask, updateTask } from '@Domain/Tasks/taskCommands';
import { getTask } from '@Store/getTask';
import { runCommand } from '@Store/runCommand';
import { createContext, createProject, createTask } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl } from '@test/userActions';

const TASK_FIELDS = [
  { id: 'vet', title: 'Call the vet', contextIds: ['calls'], estimateMin: 10 },
  { id: 'shed', title: 'Tidy the shed', contextIds: ['home'], estimateMin: 60 },
  { id: 'book', title: 'Read a chapter' },
];

async function openNextActions(taskFields = TASK_FIELDS) {
  const { runtime } = await renderApp({
    records: {
      context: [createContext('calls'), createContext('home')],
      project: [createProject({ id: 'spring', title: 'Spring clean' })],
      task: taskFields.map((fields) => createTask({ status: 'next', ...fields })),
    },
  });
  await pressControl('Next');
  return { runtime, readField: (field) => taskFields.map(({ id }) => getTask(runtime, id)[field]) };
}

async function swipeRow(taskId, translationX, finalState = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${taskId}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]),
  );
  await advanceTime(600);
}

async function selectFirstTwoTasks() {
  fireEvent(screen.getByLabelText(/^Call the vet/), 'longPress');
  await pressControl(/^Tidy the shed/);
}

describe('filters', () => {
  test('a context chip shows only that context', async () => {
    await openNextActions();

    await pressControl('@home 1');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Complete Tidy the shed');
  });

  test('the time filter hides longer tasks', async () => {
    await openNextActions();

    await pressControl('Filter and select');
    await pressControl('15 min');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Complete Call the vet');
  });
});

describe('swipe', () => {
  test('to the right completes the task', async () => {
    const { readField } = await openNextActions();

    await swipeRow('shed', 100);

    expect(readField('status')).toEqual(['next', 'done', 'next']);
  });

  test('to the left defers the task to the chosen day', async () => {
    const { readField } = await openNextActions();

    await swipeRow('shed', -100);
    await pressControl(/^Next week/);

    expect(readField('deferUntil')).toEqual([undefined, '2027-03-15', undefined]);
  });

  test('changes nothing if it is short or canceled', async () => {
    const { readField } = await openNextActions();

    await swipeRow('shed', 40);
    await swipeRow('book', 100, State.CANCELLED);

    expect(readField('status')).toEqual(['next', 'next', 'next']);
  });

  test('has an accessibility action for deferring', async () => {
    const { readField } = await openNextActions();

    fireEvent(screen.getByLabelText(/^Tidy the shed/), 'accessibilityAction', {
      nativeEvent: { actionName: 'Defer' },
    });
    await pressControl('Pick a date');
    await pressControl('Friday 19 March');

    expect(readField('deferUntil')).toEqual([undefined, '2027-03-19', undefined]);
  });
});

describe('multi-select', () => {
  test.each([
    [['Complete selected'], 'status', ['done', 'done', 'next']],
    [['Defer selected', 'Someday'], 'status', ['someday', 'someday', 'next']],
    [['Move selected', 'A project…', 'Spring clean'], 'projectId', ['spring', 'spring', undefined]],
  ])('%j changes %s of the selected tasks', async (controlNames, field, expectedValues) => {
    const { readField } = await openNextActions();
    await selectFirstTwoTasks();

    for (const name of controlNames) await pressControl(name);

    expect(readField(field)).toEqual(expectedValues);
  });

  test('one Undo restores all deleted tasks', async () => {
    const { readField } = await openNextActions();
    await selectFirstTwoTasks();
    await pressControl('Select all');
    await pressControl('Delete selected');
    expect(readField('status')).toEqual(['trashed', 'trashed', 'trashed']);

    await pressControl('Undo');

    expect(readField('status')).toEqual(['next', 'next', 'next']);
  });

  test('a failed save keeps the selection', async () => {
    const { runtime } = await openNextActions();
    await selectFirstTwoTasks();
    failNextWrite(runtime);

    await pressControl('Complete selected');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('a task that leaves the list is deselected', async () => {
    const { runtime } = await openNextActions();
    await selectFirstTwoTasks();

    await act(async () => runCommand(runtime, ({ tasks }) => trashTask(tasks.get('shed'))));

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });
});

describe('a list of 2,000 tasks', () => {
  const taskFields = Array.from({ length: 2_000 }, (_, index) => ({
    id: `task-${index}`,
    title: `Task ${index}`,
  }));

  beforeAll(() => {
    // FlashList's own mock measures 100 points. The shortest real row, in a 900-point list, mounts the most.
    const { measureItemLayout } = jest.requireMock(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    );
    measureItemLayout.mockReturnValue({ x: 0, y: 0, width: 400, height: 57 });
  });

  test('mounts at most 40 rows', async () => {
    await openNextActions(taskFields);

    const rowCount = screen.getAllByLabelText(/^Complete Task/).length;

    expect(rowCount).toBeGreaterThanOrEqual(14);
    expect(rowCount).toBeLessThanOrEqual(40);
  });

  test('renders only the row of a changed task again', async () => {
    const { runtime } = await openNextActions(taskFields);
    const rowRenderSpy = jest.spyOn(taskMetadata, 'useTaskMetadata');

    await act(async () =>
      runCommand(runtime, ({ tasks }) => updateTask(tasks.get('task-3'), { title: 'Renamed' })),
    );

    expect(rowRenderSpy.mock.calls.map(([task]) => task.title)).toEqual(['Renamed']);
  });
});
