import type { Page } from '@playwright/test';

import { saveScreenshots } from './saveScreenshots';
import type { DevOptions } from '../../dev/devOptions';
import { openApp, pressControl, test, typeText } from '../previewTest';

async function openSettings(page: Page, options: Partial<DevOptions>) {
  await openApp(page, options);
  await pressControl(page, 'Browse');
  await pressControl(page, 'Settings');
}

test('subscribing from Settings', async ({ page }) => {
  await openSettings(page, { entitlement: 'none', notificationPermission: 'denied' });
  await saveScreenshots(page, 'subscription-settings-free');
  await pressControl(page, 'Get Daybraid Pro');
  await saveScreenshots(page, 'paywall');
  await page.getByLabel('Privacy Policy').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'paywall-terms');
  await pressControl(page, 'Subscribe');
  await saveScreenshots(page, 'paywall-success');
  await pressControl(page, 'Continue');
  await saveScreenshots(page, 'subscription-settings-paid');
});

for (const storeResponse of ['pending', 'failed', 'unavailable', 'unresponsive'] as const) {
  test(`paywall when the store response is ${storeResponse}`, async ({ page }) => {
    await openSettings(page, { entitlement: 'lapsed', storeResponse });
    await pressControl(page, 'Get Daybraid Pro');
    if (storeResponse === 'pending' || storeResponse === 'failed')
      await pressControl(page, 'Subscribe');
    await saveScreenshots(page, `paywall-${storeResponse}`);
  });
}

test('project limit', async ({ page }) => {
  await openApp(page, { entitlement: 'none' });
  await pressControl(page, 'Capture');
  await typeText(page, 'New task', 'Order tiles +Bathroom tomorrow');
  await saveScreenshots(page, 'capture-project-limit');
  await pressControl(page, 'Add to Inbox');
  await pressControl(page, 'Inbox');
  await pressControl(page, 'Clarify Inbox');
  await pressControl(page, 'Project');
  await typeText(page, 'What is the first action?', 'Make a list');
  await pressControl(page, 'Create project');
  await saveScreenshots(page, 'paywall-project-limit');
});

test('banners and task reminder', async ({ page }) => {
  await openApp(page, { entitlement: 'trial-ending', notificationPermission: 'denied' });
  await saveScreenshots(page, 'today-banners');
  await pressControl(page, 'See plans');
  await saveScreenshots(page, 'paywall-trial');
  await pressControl(page, 'Close');
  await pressControl(page, /^Draft quarterly budget/);
  await pressControl(page, /^Reminder/);
  await saveScreenshots(page, 'task-reminder');
});

test('locked Pro screen', async ({ page }) => {
  await openApp(page, { entitlement: 'lapsed' });
  await pressControl(page, 'Open calendar');
  await saveScreenshots(page, 'paywall-calendar');
  await pressControl(page, 'Subscribe');
  await saveScreenshots(page, 'paywall-calendar-unlocked');
});
