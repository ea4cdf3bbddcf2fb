import type { Page } from '@playwright/test';

import type { DevOptions } from '../../dev/devOptions';
import { openApp, pressControl, test } from '../previewTest';
import { saveScreenshots } from './saveScreenshots';

const CLOUD_STATES = {
  'sync-in-progress': 'slow',
  'sync-offline': 'offline',
  'sync-signed-out': 'signedOut',
  'sync-storage-full': 'storageFull',
  'sync-account-changed': 'locationChanged',
  'sync-choose-directory': 'directoryNotSelected',
  'sync-directory-lost': 'directoryAccessLost',
  'sync-update-required': 'updateRequired',
} as const;

async function openSyncScreen(page: Page, options: Partial<DevOptions> = {}) {
  await openApp(page, options);
  for (const label of ['Browse', 'Settings', /^Sync,/]) await pressControl(page, label);
}

test('sync and a replaced edit', async ({ page }) => {
  await openSyncScreen(page);
  await saveScreenshots(page, 'sync');
  await pressControl(page, /^Plan a weekend/);
  await saveScreenshots(page, 'sync-conflict');
  await pressControl(page, 'Restore my edit');
  await pressControl(page, 'Sync with iCloud');
  await saveScreenshots(page, 'sync-off');
});

test('a replaced edit after Pro has lapsed', async ({ page }) => {
  await openSyncScreen(page, { entitlement: 'lapsed' });
  await saveScreenshots(page, 'sync-lapsed');
});

for (const [name, cloudState] of Object.entries(CLOUD_STATES)) {
  test(name, async ({ page }) => {
    await openSyncScreen(page, { scenario: 'empty', cloudState });
    await saveScreenshots(page, name);
  });
}
