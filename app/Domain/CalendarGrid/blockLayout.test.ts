import * as fc from 'fast-check';

import { createAgenda, createEvent, createInterval, createTask } from '@test/factories';

import { layoutAgendaBlocks, layoutBlocks } from './blockLayout';

function layoutEvents(intervals, date = '2027-03-10') {
  const events = intervals.map((interval) => createEvent({ title: 'Event', ...interval }));
  return layoutAgendaBlocks(createAgenda({ events, date }));
}

test('an event 13:00-15:00 and a task 13:00-13:15 are side by side', () => {
  const agenda = createAgenda({
    events: [createEvent({ title: 'Workshop', ...createInterval('13:00', '15:00') })],
    tasks: [createTask(createInterval('13:00', '13:15'))],
  });

  expect(layoutAgendaBlocks(agenda)).toMatchObject([
    { item: { kind: 'event' }, laneIndex: 0, laneCount: 2 },
    { item: { kind: 'task' }, laneIndex: 1, laneCount: 2 },
  ]);
});

test('consecutive items each have the full width', () => {
  const blocks = layoutEvents([createInterval('09:00', '09:15'), createInterval('09:15', '10:00')]);

  expect(blocks).toMatchObject([{ laneCount: 1 }, { laneCount: 1 }]);
});

test('consecutive 5-minute items are side by side, because each is drawn 15 minutes tall', () => {
  const blocks = layoutEvents([createInterval('09:00', '09:05'), createInterval('09:05', '09:10')]);

  expect(blocks).toMatchObject([
    { laneIndex: 0, endMin: 555 },
    { laneIndex: 1, endMin: 560 },
  ]);
});

test('a block widens over lanes that are free at its time', () => {
  const blocks = layoutEvents([
    createInterval('09:00', '12:00'),
    createInterval('09:00', '10:00'),
    createInterval('09:30', '10:00'),
    createInterval('11:00', '12:00'),
  ]);

  expect(blocks.at(-1)).toMatchObject({ laneIndex: 1, laneSpan: 2, laneCount: 3 });
});

test.each([
  ['2027-03-10', { startMin: 1320, endMin: 1440 }],
  ['2027-03-11', { startMin: 0, endMin: 360 }],
])('an event that crosses midnight is clipped to %s', (date, expectedRange) => {
  expect(layoutEvents([createInterval('22:00', '06:00', '2027-03-10')], date)).toMatchObject([
    expectedRange,
  ]);
});

test('no block covers another', () => {
  const rangeArbitrary = fc
    .tuple(fc.integer({ min: -120, max: 1439 }), fc.nat(300))
    .map(([startMin, durationMin]) => ({ startMin, endMin: startMin + durationMin }));
  const isCovering = (first, second) =>
    first !== second &&
    first.startMin < second.endMin &&
    second.startMin < first.endMin &&
    first.laneIndex < second.laneIndex + second.laneSpan &&
    second.laneIndex < first.laneIndex + first.laneSpan;

  fc.assert(
    fc.property(fc.array(rangeArbitrary, { maxLength: 25 }), (ranges) => {
      const blocks = layoutBlocks(ranges, (range) => range);

      expect(blocks.filter((block) => blocks.some((other) => isCovering(block, other)))).toEqual(
        [],
      );
    }),
    { seed: 1 },
  );
});
