import { findControl, openApp, pressControl, test } from '../previewTest';
import { leaveScreen } from './leaveScreen';
import { saveScreenshots } from './saveScreenshots';

test('a focus session', async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await pressControl(page, 'Focus on Draft quarterly budget');
  await saveScreenshots(page, 'focus-setup');
  await pressControl(page, 'Change task');
  await saveScreenshots(page, 'focus-task-picker');
  await pressControl(page, 'Close');
  await pressControl(page, 'Start session');
  await page.clock.fastForward('26:30');
  await saveScreenshots(page, 'focus-break');
  await page.clock.fastForward('11:00');
  await saveScreenshots(page, 'focus');
  await leaveScreen(page, 'Today');
  await saveScreenshots(page, 'focus-bar');
  await pressControl(page, /^Draft quarterly budget/);
  await saveScreenshots(page, 'focus-task');
  await pressControl(page, 'Return to focus session');
  await pressControl(page, 'Pause');
  await saveScreenshots(page, 'focus-paused');
  await pressControl(page, 'Stats');
  await saveScreenshots(page, 'focus-week');
  await pressControl(page, 'Month');
  // On a tablet, the first match is in the sidebar.
  await findControl(page, 'Previous month').last().click();
  await saveScreenshots(page, 'focus-month');
  await pressControl(page, 'Timer');
  await pressControl(page, 'Resume');
  await page.clock.fastForward('02:00:00');
  await saveScreenshots(page, 'focus-summary');
});

test('focus without history', async ({ page }) => {
  await openApp(page, { scenario: 'empty', notificationPermission: 'denied' });
  await pressControl(page, 'Browse');
  await saveScreenshots(page, 'focus-tile');
  await pressControl(page, 'Focus');
  for (let index = 0; index < 5; index += 1) await pressControl(page, 'Increase break');
  await pressControl(page, 'Increase work');
  await saveScreenshots(page, 'focus-first-use');
  await pressControl(page, 'Stats');
  await saveScreenshots(page, 'focus-stats-empty');
  await leaveScreen(page);
  await pressControl(page, 'Settings');
  await pressControl(page, 'Increase cycles');
  await saveScreenshots(page, 'focus-settings');
});
