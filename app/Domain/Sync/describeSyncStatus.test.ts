import { summarizeSyncStatus } from './describeSyncStatus';

const status = { isActive: true, lastSyncedAt: 0 };

test.each([
  [-5, 'Synced just now'],
  [1, 'Synced a minute ago'],
  [59, 'Synced 59 minutes ago'],
  [60, 'Synced 1 hour ago'],
  [3_000, 'Synced 2 days ago'],
])('summarizes a sync %i minutes earlier as "%s"', (elapsedMin, expectedSummary) => {
  expect(summarizeSyncStatus(status, 'iCloud', elapsedMin * 60_000)).toBe(expectedSummary);
});

test.each([{ isActive: false }, { failure: 'directoryNotSelected' }])(
  'has no summary for %j',
  (fields) => {
    expect(summarizeSyncStatus({ ...status, ...fields }, 'directory', 0)).toBeUndefined();
  },
);
