import { openApp, pressControl, test } from '../previewTest';
import { saveScreenshots } from './saveScreenshots';

test.beforeEach(async ({ page }) => {
  await openApp(page);
});

test('shortcuts and a task beside the calendar', async ({ page }) => {
  await page.keyboard.press('?');
  await saveScreenshots(page, 'shortcuts');
  await page.keyboard.press('Escape');
  await pressControl(page, 'Calendar');
  await pressControl(page, /^Draft quarterly budget/);
  await saveScreenshots(page, 'calendar-task');
});

test('other window sizes', async ({ page }) => {
  await pressControl(page, /^Draft quarterly budget/);
  await page.setViewportSize({ width: 834, height: 1194 });
  await pressControl(page, 'Show sidebar');
  await saveScreenshots(page, 'window-portrait-sidebar');
  await pressControl(page, 'Hide sidebar');
  await page.setViewportSize({ width: 744, height: 1133 });
  await saveScreenshots(page, 'window-small-tablet');
  await page.setViewportSize({ width: 592, height: 834 });
  await saveScreenshots(page, 'window-split-view');
  await pressControl(page, 'Back');
  await page.setViewportSize({ width: 844, height: 390 });
  await saveScreenshots(page, 'window-phone-landscape');
  await pressControl(page, 'Capture');
  await saveScreenshots(page, 'window-phone-landscape-capture');
});
