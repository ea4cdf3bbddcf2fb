import { createDateFormatter } from '@Domain/Time/dateFormatter';
import { createProject, createTask, indexById } from '@test/factories';

import { describeProject } from './describeProject';
import { calculateProgress, needsNextAction, summarizeProjects } from './projectSummary';

const TODAY = '2027-03-10';
const dateFormatter = createDateFormatter(
  { dateOrder: 'dayFirst', firstWeekday: 1, uses24HourClock: true },
  TODAY,
);

function summarizeProject(projectFields, taskFields, completedCount = 0) {
  const project = createProject(projectFields);
  const tasks = taskFields.map((fields) =>
    createTask({ status: 'next', projectId: project.id, ...fields }),
  );
  const sources = {
    tasks: indexById(tasks),
    completedCounts: new Map([[project.id, completedCount]]),
  };
  return summarizeProjects([project], sources, TODAY)[0];
}

test.each([
  [{ isSequential: false }, {}, 'Next: First'],
  [{ isSequential: false }, { deferUntil: '2027-03-11' }, 'Next: Second'],
  [{ isSequential: false }, { status: 'waiting' }, 'Next: Second'],
  [{ isSequential: true }, { deferUntil: '2027-03-11' }, 'From tomorrow: First'],
  [{ isSequential: true }, { status: 'waiting' }, 'Waiting: First'],
  [{ isSequential: true }, { status: 'someday' }, 'Next: Second'],
  [{ status: 'onHold' }, {}, 'On hold'],
  [{ status: 'completed' }, {}, 'Completed, but has 2 open tasks'],
])('project %j whose first task has %j reads "%s"', (projectFields, firstFields, expectedText) => {
  const summary = summarizeProject(projectFields, [
    { title: 'First', ...firstFields },
    { title: 'Second' },
  ]);

  expect(describeProject(summary, TODAY, dateFormatter)).toBe(expectedText);
});

test.each(['inbox', 'someday', 'reference'])(
  'a task with status %s is not a next action',
  (status) => {
    expect(needsNextAction(summarizeProject({}, [{ status }]))).toBe(true);
  },
);

test('a project on hold needs no next action', () => {
  expect(needsNextAction(summarizeProject({ status: 'onHold' }, []))).toBe(false);
});

test('progress ignores reference items', () => {
  expect(calculateProgress(summarizeProject({}, [{}, { status: 'reference' }], 3))).toBe(0.75);
});

test('a project without tasks has no progress', () => {
  expect(calculateProgress(summarizeProject({}, []))).toBe(0);
});
