import fc from 'fast-check';

import { createClockTime, MINUTE_MS, toInstant } from '@Domain/Time/instant';
import { createPlan } from '@test/createPlan';
import { createContext, createEvent, createTask } from '@test/factories';

// The dates include the DST changes of New York, Berlin and Auckland.
const DATES = ['2027-03-10', '2027-03-14', '2027-03-28', '2027-04-04', '2027-10-31', '2027-11-07'];
const CALLS = createContext('calls', {
  availabilityWindow: { weekdays: [0, 1, 2, 3, 4, 5, 6], startTime: '09:00', endTime: '17:00' },
});

const busySpecs = fc.array(
  fc.record({
    offsetMin: fc.integer({ min: -180, max: 1440 }),
    durationMin: fc.integer({ min: 0, max: 300 }),
    isTask: fc.boolean(),
  }),
  { maxLength: 10 },
);
const taskSpecs = fc.array(
  fc.record({
    estimateMin: fc.integer({ min: 1, max: 240 }),
    contextIds: fc.subarray(['calls']),
  }),
  { minLength: 1, maxLength: 15 },
);
const clockTimes = fc
  .tuple(fc.nat(23), fc.nat(59))
  .map(([hour, minute]) => createClockTime(hour, minute));

function createScenario(date, time, busyItemSpecs, candidateSpecs, shouldMoveScheduledTasks) {
  const busyItems = busyItemSpecs.map(({ offsetMin, durationMin, isTask }) => {
    const start = toInstant(date) + offsetMin * MINUTE_MS;
    const interval = { start, end: start + durationMin * MINUTE_MS };
    return isTask
      ? createTask({ status: 'next', ...interval })
      : createEvent({ title: 'Event', ...interval });
  });
  const scheduledTasks = busyItems.filter((item) => item.status === 'next');
  const newTasks = candidateSpecs.map((fields) => createTask({ status: 'next', ...fields }));
  const tasks = [...newTasks, ...scheduledTasks];
  const candidates = shouldMoveScheduledTasks ? tasks : newTasks;
  const plan = createPlan({
    tasks,
    candidates,
    events: busyItems.filter((item) => item.status === 'busy'),
    contexts: [CALLS],
    now: `${date}T${time}`,
  });
  return { ...plan, now: toInstant(date, time), busyItems, candidates };
}

function checkProperty(assertScenario) {
  const scenarios = fc
    .tuple(fc.constantFrom(...DATES), clockTimes, busySpecs, taskSpecs, fc.boolean())
    .map((values) => createScenario(...values));
  fc.assert(fc.property(scenarios, assertScenario), { seed: 5, numRuns: 150 });
}

function findOverlappingIntervals(target, intervals) {
  return intervals.filter(
    ({ start, end }) => Math.max(start, target.start) < Math.min(end, target.end),
  );
}

test('proposals never overlap busy time', () => {
  checkProperty(({ proposals, busyItems }) => {
    for (const proposal of proposals) {
      const otherItems = busyItems.filter((item) => item !== proposal.task);
      expect(findOverlappingIntervals(proposal, otherItems)).toEqual([]);
    }
  });
});

test('proposals never overlap each other', () => {
  checkProperty(({ proposals }) => {
    for (const proposal of proposals) {
      expect(findOverlappingIntervals(proposal, proposals)).toEqual([proposal]);
    }
  });
});

test('proposals lie between now and 21:00', () => {
  checkProperty(({ proposals, planningWindow, now, date }) => {
    for (const { start, end } of proposals) {
      expect(start).toBeGreaterThanOrEqual(Math.max(now, planningWindow.start));
      expect(end).toBeLessThanOrEqual(toInstant(date, '21:00'));
    }
  });
});

test('proposals lie within the hours of their context', () => {
  checkProperty(({ proposals, date }) => {
    for (const { start, end } of proposals.filter(({ task }) => task.contextIds.length > 0)) {
      expect(start).toBeGreaterThanOrEqual(toInstant(date, '09:00'));
      expect(end).toBeLessThanOrEqual(toInstant(date, '17:00'));
    }
  });
});

test('each candidate is either proposed or unplaced, once', () => {
  checkProperty(({ proposals, unplacedTasks, candidates }) => {
    const resultIds = [...proposals.map(({ task }) => task), ...unplacedTasks].map(({ id }) => id);
    expect(resultIds.sort()).toEqual(candidates.map(({ id }) => id).sort());
  });
});

test('no remaining gap could hold an unplaced task that has no context', () => {
  checkProperty(({ proposals, unplacedTasks, busyItems, planningWindow }) => {
    const occupiedIntervals = [...busyItems, ...proposals];
    const possibleStarts = [planningWindow.start, ...occupiedIntervals.map(({ end }) => end)];
    const freeSlots = unplacedTasks
      .filter((task) => task.estimateMin !== undefined && task.contextIds.length === 0)
      .flatMap((task) =>
        possibleStarts.map((start) => ({ start, end: start + task.estimateMin * MINUTE_MS })),
      )
      .filter(({ start, end }) => start >= planningWindow.start && end <= planningWindow.end)
      .filter((slot) => findOverlappingIntervals(slot, occupiedIntervals).length === 0);
    expect(freeSlots).toEqual([]);
  });
});
