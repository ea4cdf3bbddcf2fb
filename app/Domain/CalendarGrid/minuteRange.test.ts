import { createAgenda, parseInstant } from '@test/factories';

import { findClockChange, fromGridMinute, toGridMinute } from './minuteRange';

const CLOCK_CHANGES = [
  ['America/New_York', '2027-03-14', { direction: 'forward', startMin: 120, endMin: 180 }],
  ['America/New_York', '2027-11-07', { direction: 'back', startMin: 60, endMin: 120 }],
  ['Europe/Berlin', '2027-03-28', { direction: 'forward', startMin: 120, endMin: 180 }],
  ['Europe/Berlin', '2027-10-31', { direction: 'back', startMin: 120, endMin: 180 }],
  ['Pacific/Auckland', '2027-09-26', { direction: 'forward', startMin: 120, endMin: 180 }],
  ['Pacific/Auckland', '2027-04-04', { direction: 'back', startMin: 120, endMin: 180 }],
];

describe.each(CLOCK_CHANGES)(
  'when %s changes its clocks on %s',
  (timeZone, date, expectedChange) => {
    const agenda = createAgenda({ date });

    test('10:00 is on the 10:00 line', () => {
      expect(toGridMinute(parseInstant(`${date}T10:00`), agenda.dayInterval)).toBe(600);
    });

    test('the 10:00 line is at 10:00', () => {
      expect(fromGridMinute(600, date)).toBe(parseInstant(`${date}T10:00`));
    });

    if (process.env.TZ === timeZone) {
      test('the skipped or repeated hour is found', () => {
        expect(findClockChange(agenda)).toEqual(expectedChange);
      });
    }
  },
);

test('a 24-hour day has no clock change', () => {
  expect(findClockChange(createAgenda({ date: '2027-03-10' }))).toBeUndefined();
});

test.each([
  [-60, '2027-03-09T23:00'],
  [1470, '2027-03-11T00:30'],
])('minute %i of 10 March is %s', (gridMinute, expectedTime) => {
  expect(fromGridMinute(gridMinute, '2027-03-10')).toBe(parseInstant(expectedTime));
});
