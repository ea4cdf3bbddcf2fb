import { createDateFormatter } from '@Domain/Time/dateFormatter';
import { createInterval, createProject, createTask, indexById } from '@test/factories';

import { describeDigests } from './describeDigests';

const DATE = '2027-03-10';
const dateFormatter = createDateFormatter({ uses24HourClock: true }, DATE);

function describeTasks(taskFields, projects = []) {
  const tasks = indexById(taskFields.map((fields) => createTask({ status: 'next', ...fields })));
  return describeDigests({ tasks, projects: indexById(projects) }, [DATE], dateFormatter)[0];
}

test('gives the counts and the first three tasks', () => {
  const digest = describeTasks([
    { title: 'Water plants', flagged: true },
    { title: 'Pay rent', due: DATE },
    { title: 'Renew passport', due: '2027-03-01' },
    { title: 'Call vet', due: DATE, ...createInterval('11:00', '11:30') },
    { title: 'Read a book' },
  ]);

  expect(digest).toEqual({
    title: '4 tasks today',
    body: '1 scheduled, 1 overdue, 1 due, 1 flagged\n11:00 Call vet\nRenew passport\nPay rent',
  });
});

test('counts unfinished tasks and follow-ups', () => {
  const digest = describeTasks([
    { title: 'Draft report', ...createInterval('11:00', '11:30', '2027-03-09') },
    { title: 'Roof quote', status: 'waiting', followUpDate: DATE },
  ]);

  expect(digest.body).toBe('1 unfinished, 1 to follow up\nDraft report\nRoof quote');
});

test('omits a flagged task that an earlier action of its sequential project blocks', () => {
  const project = createProject({ isSequential: true });

  const digest = describeTasks(
    [
      { title: 'Buy paint', projectId: project.id },
      { title: 'Paint', projectId: project.id, flagged: true },
    ],
    [project],
  );

  expect(digest.body).toBe('Next action: Buy paint');
});

test.each([
  [['next', 'inbox', 'waiting', 'someday'], 'Next action: Task'],
  [['inbox', 'inbox', 'waiting', 'someday'], '2 items to clarify in your Inbox'],
  [['waiting', 'someday'], '1 item in Waiting For'],
  [['someday'], '1 item on your Someday list'],
])('with nothing due and statuses %j, says "%s"', (statuses, expectedBody) => {
  expect(describeTasks(statuses.map((status) => ({ status })))).toEqual({
    title: 'Nothing is due today',
    body: expectedBody,
  });
});

test.each([[[]], [[{ status: 'reference' }]], [[{ deferUntil: '2027-03-11' }]]])(
  'is skipped for tasks %j',
  (taskFields) => {
    expect(describeTasks(taskFields)).toBeUndefined();
  },
);
