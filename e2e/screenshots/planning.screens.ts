import { openCalendar } from '../calendarPage';
import { openApp, pressControl, test, typeText } from '../previewTest';
import { leaveScreen } from './leaveScreen';
import { saveScreenshots } from './saveScreenshots';

test('plan your day', async ({ page }) => {
  await openApp(page);
  await pressControl(page, /free, \d+ tasks fit$/);
  await saveScreenshots(page, 'plan-gap');
  await pressControl(page, 'Close');
  await pressControl(page, 'Plan your day');
  await pressControl(page, /^Submit expenses/);
  await saveScreenshots(page, 'plan');
  await page.getByText(/^Needs 6 h/).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'plan-no-room');
  await pressControl(page, 'Planning settings');
  await saveScreenshots(page, 'plan-settings');
  await pressControl(page, 'Close');
  await pressControl(page, /^Confirm/);
  await saveScreenshots(page, 'plan-success');
});

test('replan and deadlines', async ({ page }) => {
  await openApp(page, { scenario: 'large', now: '2027-03-10T16:20' });
  await saveScreenshots(page, 'plan-alerts');
  await pressControl(page, /Show$/);
  await saveScreenshots(page, 'plan-deadlines');
  await leaveScreen(page);
  await pressControl(page, /Replan$/);
  await saveScreenshots(page, 'plan-replan');
});

test('evening without calendar access', async ({ page }) => {
  await openApp(page, { now: '2027-03-10T21:30', calendarPermission: 'denied' });
  await pressControl(page, /Replan$/);
  await saveScreenshots(page, 'plan-day-ended');
  await pressControl(page, 'Plan tomorrow');
  await saveScreenshots(page, 'plan-calendar-denied');
});

test('no tasks to plan', async ({ page }) => {
  await openCalendar(page, { scenario: 'empty' });
  await pressControl(page, 'Schedule a task today at 11:00');
  await saveScreenshots(page, 'plan-gap-empty');
  await pressControl(page, 'New task at 11:00');
  await typeText(page, 'What will you do?', 'Revise for the exam');
  await saveScreenshots(page, 'plan-gap-new-task');
  await pressControl(page, 'Schedule');
  await pressControl(page, 'Undo');
  await pressControl(page, 'Plan today');
  await saveScreenshots(page, 'plan-empty');
});

test('a deadline that fits again', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await pressControl(page, 'Capture');
  await page.getByRole('textbox').fill('Write the thesis today for 12h');
  await pressControl(page, 'Add to Inbox');
  await pressControl(page, /Show$/);
  await page.getByText(/ short$/).waitFor();
  await pressControl(page, 'Complete Write the thesis');
  await page.getByText('It all fits').waitFor();
  await saveScreenshots(page, 'plan-deadlines-empty');
});

test('free tier', async ({ page }) => {
  await openApp(page, { entitlement: 'none' });
  await saveScreenshots(page, 'plan-free-tier');
});

test('perspectives', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Browse');
  await pressControl(page, 'New perspective');
  await typeText(page, 'Name', 'At my desk');
  await pressControl(page, 'Context, Any');
  await saveScreenshots(page, 'perspective-contexts');
  await pressControl(page, '@calls');
  await pressControl(page, '@computer');
  await pressControl(page, 'Done');
  await pressControl(page, 'Takes at most: 30 min');
  await saveScreenshots(page, 'perspective-editor');
  await pressControl(page, 'Save perspective');
  await saveScreenshots(page, 'perspective-browse');
  await pressControl(page, /^At my desk/);
  await saveScreenshots(page, 'perspective');
  await pressControl(page, 'Edit perspective');
  await pressControl(page, 'Flagged only');
  await pressControl(page, 'Save perspective');
  await saveScreenshots(page, 'perspective-empty');
});
