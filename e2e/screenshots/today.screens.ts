import { leaveScreen } from './leaveScreen';
import { saveScreenshots } from './saveScreenshots';
import { openApp, pressControl, test, typeText } from '../previewTest';

test('today and task detail', async ({ page }) => {
  await openApp(page);
  await saveScreenshots(page, 'today');
  await pressControl(page, 'Capture');
  await typeText(page, 'New task', 'Call dentist tomorrow 2pm @calls +Home upkeep');
  await saveScreenshots(page, 'today-capture');
  await pressControl(page, 'Add to Inbox');
  await pressControl(page, /^Draft quarterly budget/);
  await saveScreenshots(page, 'task');
  await pressControl(page, /^When/);
  await saveScreenshots(page, 'task-time');
  await pressControl(page, /^Date/);
  await saveScreenshots(page, 'task-date');
});

test('inbox and clarify', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Inbox');
  await saveScreenshots(page, 'inbox');
  await pressControl(page, 'Clarify Inbox');
  await saveScreenshots(page, 'clarify');
  for (const outcome of ['Next action', 'Project', 'Do now', 'Appointment', 'Delegate']) {
    await pressControl(page, outcome);
    await saveScreenshots(page, `clarify-${outcome.toLowerCase().replace(' ', '-')}`);
    await pressControl(page, 'Back');
  }
  for (let index = 0; index < 4; index += 1) {
    await pressControl(page, 'Someday');
    await page.waitForTimeout(500);
  }
  await saveScreenshots(page, 'clarify-summary');
});

test('empty app without calendar access', async ({ page }) => {
  await openApp(page, { scenario: 'empty', calendarPermission: 'denied' });
  await saveScreenshots(page, 'today-empty');
  await pressControl(page, 'Friday 12 March');
  await saveScreenshots(page, 'today-other-day');
  await pressControl(page, 'Inbox');
  await saveScreenshots(page, 'inbox-empty');
});

test('one task with a long title, until it is done', async ({ page }) => {
  const title =
    'Sign the permission slip for the residential trip to the outdoor center, and pack the lunch, the boots and the spare inhaler';
  await openApp(page, { scenario: 'empty', eventFixture: 'none', entitlement: 'lapsed' });
  await pressControl(page, 'Capture');
  await typeText(page, 'New task', `${title} today @school-office`);
  await saveScreenshots(page, 'long-text-capture');
  await pressControl(page, 'Add to Inbox');
  await pressControl(page, /^Sign the permission/);
  await saveScreenshots(page, 'long-text-task');
  await pressControl(page, 'Complete task');
  await saveScreenshots(page, 'task-done');
  await leaveScreen(page, 'Today');
  await saveScreenshots(page, 'today-done');
  await pressControl(page, 'Browse');
  await saveScreenshots(page, 'browse-free');
});
