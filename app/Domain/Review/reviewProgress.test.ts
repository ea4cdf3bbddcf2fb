import { createSyncedRecord } from '@Domain/Records/syncedRecord';
import { indexById, parseInstant, SEED_COMMAND_CONTEXT } from '@test/factories';

import { completeReviewStep, findCurrentRun, findNextStep } from './reviewProgress';

const TODAY = '2027-03-10';
const commandContext = { ...SEED_COMMAND_CONTEXT, now: parseInstant('2027-03-10T12:00') };

function createRun(startDateTime, fields = {}) {
  return {
    ...createSyncedRecord(commandContext),
    startedAt: parseInstant(startDateTime),
    stepsDone: ['inbox'],
    ...fields,
  };
}

test('resumes a run that was started six days ago', () => {
  const run = createRun('2027-03-04T00:00');

  expect(findCurrentRun(indexById([run]), TODAY)).toBe(run);
});

test('does not resume a run that was started a week ago', () => {
  expect(findCurrentRun(indexById([createRun('2027-03-03T23:59')]), TODAY)).toBeUndefined();
});

test('does not resume a run after another device has finished a review', () => {
  const finishedRun = createRun('2027-03-08T10:00', {
    completedAt: parseInstant('2027-03-09T11:00'),
  });

  expect(
    findCurrentRun(indexById([createRun('2027-03-09T10:00'), finishedRun]), TODAY),
  ).toBeUndefined();
});

test('repeating a step records it once', () => {
  const [{ record }] = completeReviewStep(
    'inbox',
    indexById([createRun('2027-03-10T11:00')]),
    commandContext,
  );

  expect(record).toMatchObject({ stepsDone: ['inbox'], completedAt: undefined });
});

test('the last pending step finishes the run, in any order', () => {
  const run = createRun('2027-03-10T11:00', {
    stepsDone: ['calendar', 'inbox', 'someday', 'waiting'],
  });

  const [{ record }] = completeReviewStep('projects', indexById([run]), commandContext);

  expect(record).toMatchObject({ id: run.id, completedAt: commandContext.now });
});

test('a skipped step follows the last one', () => {
  expect(findNextStep(['projects', 'calendar'], 'calendar')).toBe('projects');
});
