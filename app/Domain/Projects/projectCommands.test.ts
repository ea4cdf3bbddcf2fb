import {
  createProject,
  createTask,
  indexById,
  parseInstant,
  SEED_COMMAND_CONTEXT,
} from '@test/factories';

import {
  addProject,
  closeProject,
  setOpenProjectStatus,
  validateProjectTitle,
} from './projectCommands';

const NOW = parseInstant('2027-03-10T09:00');
const project = createProject({ id: 'trip', title: 'Trip' });

function closeWithTask(closure, taskFields = {}) {
  const task = createTask({ status: 'next', projectId: 'trip', ...taskFields });
  return closeProject(project, closure, indexById([task]), NOW).map((change) => change.record);
}

test('a blank first action creates only the project', () => {
  const draft = { title: ' Trip ', firstAction: ' ', isSequential: false };

  const changes = addProject(
    draft,
    { tasks: new Map(), projects: new Map() },
    SEED_COMMAND_CONTEXT,
  );

  expect(changes).toMatchObject([{ type: 'project', record: { title: 'Trip', status: 'active' } }]);
});

test.each([
  ['completed', 'done', 'trip'],
  ['completed', 'inbox', undefined],
  ['dropped', 'trashed', 'trip'],
])(
  'closing as %s can give the remaining tasks status %s',
  (status, remainingTaskStatus, projectId) => {
    expect(closeWithTask({ status, remainingTaskStatus })).toMatchObject([
      { status, closedAt: NOW },
      { status: remainingTaskStatus, projectId },
    ]);
  },
);

test('completing a project creates no next instance of a repeating task', () => {
  const recurrence = {
    frequency: 'daily',
    interval: 1,
    basis: 'schedule',
    anchorDate: '2027-03-10',
  };

  const records = closeWithTask(
    { status: 'completed', remainingTaskStatus: 'done' },
    { recurrence },
  );

  expect(records).toMatchObject([{ status: 'completed' }, { status: 'done' }]);
});

test('closing a project keeps its reference items', () => {
  const records = closeWithTask(
    { status: 'dropped', remainingTaskStatus: 'trashed' },
    { status: 'reference' },
  );

  expect(records).toMatchObject([{ id: 'trip' }]);
});

describe('a completed project titled "Trip"', () => {
  const closedProject = createProject({ title: 'Trip', status: 'completed', closedAt: NOW });

  test('does not reserve its title', () => {
    expect(validateProjectTitle('Trip', indexById([closedProject]))).toBeUndefined();
  });

  test('loses closedAt when it is reopened', () => {
    const [change] = setOpenProjectStatus(closedProject, 'active', indexById([closedProject]));

    expect(change.record).toMatchObject({ status: 'active', closedAt: undefined });
  });

  test('cannot be reopened while an open project has that title', () => {
    expect(() =>
      setOpenProjectStatus(closedProject, 'active', indexById([closedProject, project])),
    ).toThrow('Another project has this name now.');
  });
});
