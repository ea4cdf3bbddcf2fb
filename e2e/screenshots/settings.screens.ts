import { saveScreenshots } from './saveScreenshots';
import { findControl, pressControl, test } from '../previewTest';
import { openSettings } from '../transferFiles';

test('settings and its pages', async ({ page }) => {
  await openSettings(page);
  await saveScreenshots(page, 'settings');
  await findControl(page, /^Review day/).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await saveScreenshots(page, 'settings-tasks');
  await pressControl(page, 'Visible calendars');
  await pressControl(page, 'Birthdays');
  await saveScreenshots(page, 'settings-calendars');
  await pressControl(page, /^(Back|Close)$/);
  await pressControl(page, 'About and privacy');
  await saveScreenshots(page, 'settings-about');
});

test('visible calendars without access', async ({ page }) => {
  await openSettings(page, { calendarPermission: 'denied' });
  await pressControl(page, 'Visible calendars');
  await saveScreenshots(page, 'settings-calendars-denied');
});
