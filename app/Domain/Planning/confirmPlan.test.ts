import { createAgenda, createEvent, createInterval, createTask, indexById } from '@test/factories';

import { isProposalValid, scheduleProposals } from './confirmPlan';

const task = createTask({ due: '2027-03-12', ...createInterval('09:45', '10:45') });
const proposal = { task, ...createInterval('10:00', '11:00') };

test('a proposal may overlap the slot that it replaces', () => {
  expect(isProposalValid(proposal, createAgenda({ tasks: [task] }), indexById([task]))).toBe(true);
});

test('a new event in the slot invalidates a proposal', () => {
  const events = [createEvent({ title: 'Call', ...createInterval('10:55', '11:30') })];

  expect(isProposalValid(proposal, createAgenda({ events }), indexById([task]))).toBe(false);
});

test('an edit of the task invalidates a proposal', () => {
  const tasks = indexById([{ ...task, title: 'Renamed on another device' }]);

  expect(isProposalValid(proposal, createAgenda({}), tasks)).toBe(false);
});

test('scheduling sets only the slot, without a reminder', () => {
  const newTask = createTask({ due: '2027-03-12' });

  const changes = scheduleProposals([{ ...proposal, task: newTask }]);

  expect(changes).toEqual([
    { type: 'task', record: { ...newTask, ...createInterval('10:00', '11:00') } },
  ]);
});
