import { eraseTasks } from '@Domain/Tasks/eraseTasks';
import { createDateFormatter } from '@Domain/Time/dateFormatter';
import { createProject, createTask, indexById } from '@test/factories';

import { describeDifferences, getConflictTitle } from './describeConflict';

const task = createTask({ title: 'Pack' });
const [tombstoneChange] = eraseTasks([task], [], 1);
const records = {
  tasks: indexById([task]),
  projects: indexById([createProject({ id: 'trip', title: 'Summer trip' })]),
};
const dateFormatter = createDateFormatter({ dateOrder: 'dayFirst' }, '2027-03-10');

function listTexts(record, otherRecord) {
  return describeDifferences(record, otherRecord, records, dateFormatter).map(({ text }) => text);
}

test('shows names in place of ids and enum values', () => {
  expect(listTexts({ ...task, status: 'waiting', projectId: 'trip' }, task)).toEqual([
    'Waiting For',
    'Summer trip',
  ]);
});

test('mentions differences that have no text form', () => {
  expect(listTexts({ ...task, futureField: 1 }, task)).toEqual(['Differ from the other version']);
});

test('describes a tombstone only as deleted', () => {
  expect(listTexts(tombstoneChange.record, task)).toEqual(['Deleted']);
});

test('shows the content that a tombstone replaced', () => {
  expect(listTexts(task, tombstoneChange.record)).toEqual(['Pack', 'Inbox']);
});

test('a tombstone takes the title of the current task', () => {
  expect(getConflictTitle(tombstoneChange, records)).toBe('Pack');
});
