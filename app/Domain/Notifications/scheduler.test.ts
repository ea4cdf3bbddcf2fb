import { MINUTE_MS } from '@Domain/Time/instant';

import {
  selectExpectedNotifications,
  selectMissingNotifications,
  selectObsoleteNotifications,
} from './scheduler';

const NOW = Date.parse('2027-03-10T12:00Z');

function createNotification(kind, offsetMin, fields = {}) {
  return { id: `${kind}:${offsetMin}`, kind, triggerAt: NOW + offsetMin * MINUTE_MS, ...fields };
}

function listObsoleteIds({ candidates = [], pending = [], delivered = [] }) {
  const expected = selectExpectedNotifications(candidates, NOW);
  return selectObsoleteNotifications(candidates, expected, { pending, delivered }, NOW).map(
    ({ id }) => id,
  );
}

test('beyond 50, keeps focus, then digests, then the earliest reminders', () => {
  const candidates = [
    ...Array.from({ length: 60 }, (_, index) => createNotification('taskReminder', 100 - index)),
    createNotification('routineReminder', 5),
    createNotification('digest', 9_000),
    createNotification('focusBoundary', 200),
  ];

  const ids = selectExpectedNotifications(candidates, NOW).map(({ id }) => id);

  expect(ids.slice(0, 4)).toEqual([
    'focusBoundary:200',
    'digest:9000',
    'routineReminder:5',
    'taskReminder:41',
  ]);
  expect(ids.slice(49)).toEqual(['taskReminder:87']);
});

function createSeries(kind, count, intervalMin) {
  return Array.from({ length: count }, (_, index) =>
    createNotification(kind, (index + 1) * intervalMin),
  );
}

test('a long focus session displaces neither the digest nor a reminder for tomorrow', () => {
  const others = [createNotification('digest', 9_000), createNotification('taskReminder', 1_440)];
  const candidates = [...createSeries('focusBoundary', 60, 15), ...others];

  expect(selectExpectedNotifications(candidates, NOW)).toEqual(expect.arrayContaining(others));
});

test('reminders for later weeks do not displace the end of a long focus session', () => {
  const boundaries = createSeries('focusBoundary', 23, 15);
  const candidates = [...createSeries('routineReminder', 60, 1_440), ...boundaries];

  expect(selectExpectedNotifications(candidates, NOW)).toContain(boundaries.at(-1));
});

test('drops past notifications, except a running countdown', () => {
  const countdown = createNotification('focusCountdown', -5, { countdownEndsAt: NOW + 1 });
  const candidates = [
    countdown,
    createNotification('focusCountdown', -30, { countdownEndsAt: NOW }),
    createNotification('taskReminder', 0),
  ];

  expect(selectExpectedNotifications(candidates, NOW)).toEqual([countdown]);
});

test('a notification whose text has changed counts as missing', () => {
  const unchanged = createNotification('digest', 10, { body: 'Same' });
  const changed = createNotification('digest', 20, { body: 'New' });
  const actual = { pending: [unchanged, { ...changed, body: 'Old' }], delivered: [] };

  expect(selectMissingNotifications([unchanged, changed], actual)).toEqual([changed]);
});

test('keeps a reminder that Android has delayed, for up to an hour', () => {
  const reminders = [
    createNotification('taskReminder', -5),
    createNotification('taskReminder', -60),
  ];

  expect(listObsoleteIds({ candidates: reminders, pending: reminders })).toEqual([
    'taskReminder:-60',
  ]);
});

test('cancels a delayed reminder that no longer applies', () => {
  expect(listObsoleteIds({ pending: [createNotification('taskReminder', -5)] })).toEqual([
    'taskReminder:-5',
  ]);
});

test('retracts delivered reminders and countdowns, and leaves other kinds on screen', () => {
  const kinds = ['taskReminder', 'focusCountdown', 'digest', 'routineReminder', 'focusBoundary'];

  expect(listObsoleteIds({ delivered: kinds.map((kind) => createNotification(kind, -5)) })).toEqual(
    ['taskReminder:-5', 'focusCountdown:-5', 'routineReminder:-5'],
  );
});
