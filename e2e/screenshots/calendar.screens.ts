import { getDrawerCardPoint, getHourPoint, openCalendar } from '../calendarPage';
import { findControl, openApp, pressControl, test, typeText } from '../previewTest';
import { getPoint, startLongPress } from '../touchInput';
import { leaveScreen } from './leaveScreen';
import { saveScreenshots } from './saveScreenshots';

test('day, week and month', async ({ page }) => {
  await openCalendar(page);
  await saveScreenshots(page, 'calendar-day');
  const drawerTouch = await startLongPress(
    page,
    await getDrawerCardPoint(page, 'Back up the photos'),
  );
  await drawerTouch.moveTo(await getPoint(page.getByTestId('timeGrid'), 0.7, 0.4));
  await saveScreenshots(page, 'calendar-drag');
  await drawerTouch.moveTo(await getHourPoint(page, '11:00'));
  await drawerTouch.endTouch();
  await saveScreenshots(page, 'calendar-overlap');
  await pressControl(page, 'Undo');
  await pressControl(page, 'Zoom in');
  await saveScreenshots(page, 'calendar-zoomed');
  await pressControl(page, 'Zoom out');
  await pressControl(page, /Go to date/);
  await pressControl(page, 'Today');
  await pressControl(page, 'Week');
  await saveScreenshots(page, 'calendar-week');
  await pressControl(page, '3 Days');
  await saveScreenshots(page, 'calendar-three-days');
  const blockTouch = await startLongPress(
    page,
    await getPoint(findControl(page, /^Draft quarterly budget/)),
  );
  await blockTouch.moveTo(await getHourPoint(page, '11:00', 'Friday'));
  await saveScreenshots(page, 'calendar-three-days-drag');
  await blockTouch.moveTo({ x: 180, y: 10 });
  await blockTouch.endTouch();
  await pressControl(page, 'Month');
  await saveScreenshots(page, 'calendar-month');
  await pressControl(page, /^Statistics II/);
  await saveScreenshots(page, 'class-date');
});

test('class schedule', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Browse');
  await pressControl(page, /^Class schedule/);
  await saveScreenshots(page, 'classes');
  await pressControl(page, /^Data lab/);
  await saveScreenshots(page, 'class-form');
});

test('empty calendar without access on a 23-hour day', async ({ page }) => {
  await openCalendar(page, {
    scenario: 'empty',
    calendarPermission: 'denied',
    now: '2027-03-28T02:30',
  });
  await saveScreenshots(page, 'calendar-empty');
  await pressControl(page, 'Month');
  await saveScreenshots(page, 'calendar-month-empty');
  await leaveScreen(page);
  await pressControl(page, /^Class schedule/);
  await saveScreenshots(page, 'classes-empty');
  await pressControl(page, 'Add a class');
  await typeText(page, 'Ends', '08:00');
  await pressControl(page, 'Save class');
  await saveScreenshots(page, 'class-form-errors');
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });
  // expo-localization reads `hourCycle`, which the default date format lacks.
  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      const options = new Intl.DateTimeFormat('en-US', { hour: 'numeric' }).resolvedOptions();
      Intl.DateTimeFormat.prototype.resolvedOptions = () => options;
    }),
  );

  test('a crowded week', async ({ page }) => {
    await openCalendar(page, { scenario: 'large', now: '2027-09-15T10:20' });
    await saveScreenshots(page, 'calendar-crowded-day');
    await pressControl(page, '3 Days');
    await saveScreenshots(page, 'calendar-crowded-three-days');
    await pressControl(page, 'Week');
    await saveScreenshots(page, 'calendar-crowded-week');
  });
});
