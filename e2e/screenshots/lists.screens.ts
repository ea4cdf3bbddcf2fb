import type { Page } from '@playwright/test';

import { findControl, openApp, pressControl, test, typeText } from '../previewTest';
import { startSwipe } from '../startSwipe';
import { leaveScreen } from './leaveScreen';
import { saveScreenshots } from './saveScreenshots';

const LIST_TITLES = ['Upcoming', 'Waiting', 'Someday', 'Reference', 'Logbook', 'Trash'];

async function saveEachList(page: Page, suffix: string) {
  await pressControl(page, 'Browse');
  for (const title of LIST_TITLES) {
    await pressControl(page, new RegExp(`^${title}`));
    await saveScreenshots(page, `${title.toLowerCase()}${suffix}`);
    await leaveScreen(page);
  }
}

test('next actions', async ({ page }) => {
  await openApp(page);
  await pressControl(page, /^Next( Actions)?$/);
  await saveScreenshots(page, 'next');
  await startSwipe(page, /^Book the boiler service/, 112);
  await saveScreenshots(page, 'next-swipe');
  await page.mouse.up();
  await findControl(page, 'Undo').waitFor();
  await startSwipe(page, /^Renew car insurance/, -112);
  await page.mouse.up();
  await saveScreenshots(page, 'next-defer');
  await pressControl(page, 'Close');
  await pressControl(page, 'Filter and select');
  await saveScreenshots(page, 'next-options');
  await pressControl(page, 'Select tasks');
  await pressControl(page, /^Renew car insurance/);
  await pressControl(page, /^Ask the caterer/);
  await saveScreenshots(page, 'next-selection');
  await pressControl(page, 'Move selected');
  await saveScreenshots(page, 'next-move');
  await pressControl(page, 'Someday');
  await pressControl(page, /^@campus/);
  await pressControl(page, 'Filter and select');
  await pressControl(page, '15 min');
  await saveScreenshots(page, 'next-filtered-empty');
});

test('lists and search', async ({ page }) => {
  await openApp(page);
  await saveEachList(page, '');
  await pressControl(page, 'Search');
  await saveScreenshots(page, 'search-empty');
  await typeText(page, 'Search text', 'offsite');
  await findControl(page, /^Spring offsite/).waitFor();
  await saveScreenshots(page, 'search');
  await typeText(page, 'Search text', 'zeppelin');
  await saveScreenshots(page, 'search-no-matches');
});

test('empty lists', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await pressControl(page, /^Next( Actions)?$/);
  await saveScreenshots(page, 'next-empty');
  await saveEachList(page, '-empty');
});

test('checklist and repeat', async ({ page }) => {
  await openApp(page);
  await pressControl(page, /^Draft quarterly budget/);
  await typeText(page, 'New step', 'Book the sign-off');
  await saveScreenshots(page, 'task-checklist');
  await pressControl(page, 'Add step');
  await pressControl(page, /^Repeat/);
  await saveScreenshots(page, 'task-repeat');
});
