import { findControl, openApp, pressControl, test, typeText } from '../previewTest';
import { leaveScreen } from './leaveScreen';
import { saveScreenshots } from './saveScreenshots';

test('routines and their details', async ({ page }) => {
  await openApp(page);
  await findControl(page, 'I slipped: No late coffee').evaluate((element) =>
    element.scrollIntoView(),
  );
  await saveScreenshots(page, 'routines-on-today');
  await pressControl(page, 'All routines');
  await saveScreenshots(page, 'routines');
  await pressControl(page, /^Read,/);
  await saveScreenshots(page, 'routine-detail');
  await pressControl(page, /^Monday 8 March./);
  await saveScreenshots(page, 'routine-amount');
  await pressControl(page, 'Close');
  await pressControl(page, 'Start timer');
  await saveScreenshots(page, 'routine-timer');
  await findControl(page, 'Delete routine').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'routine-daily-chart');
  await leaveScreen(page);
  await pressControl(page, 'I slipped: No late coffee');
  await saveScreenshots(page, 'routines-slipped');
  await pressControl(page, /^No late coffee,/);
  await pressControl(page, /^Monday 8 March./);
  await saveScreenshots(page, 'routine-day');
  await pressControl(page, /^Skipped/);
  await pressControl(page, /^Archive routine/);
  await saveScreenshots(page, 'routine-weekly-chart');
});

test('the first routine', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await pressControl(page, 'Browse');
  await pressControl(page, 'Routines');
  await saveScreenshots(page, 'routines-empty');
  await pressControl(page, 'New routine');
  await saveScreenshots(page, 'routine-form');
  await pressControl(page, 'Quantity');
  await typeText(page, 'Name', 'Walk around the neighborhood before the first meeting of the day');
  await typeText(page, 'Daily target', '10,000');
  await pressControl(page, 'Save routine');
  await saveScreenshots(page, 'routine-form-error');
  await typeText(page, 'Daily target', '10000');
  await typeText(page, 'Unit', 'steps');
  await pressControl(page, 'Change icon');
  await saveScreenshots(page, 'routine-form-icon');
  await pressControl(page, 'Steps icon');
  await pressControl(page, 'Save routine');
  await saveScreenshots(page, 'routines-first');
  await pressControl(page, /^Walk around/);
  await saveScreenshots(page, 'routine-detail-new');
});
