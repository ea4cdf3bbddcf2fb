import { getDrawerCardPoint, getHourPoint, openCalendar } from './calendarPage';
import { expect, findControl, pressControl, test } from './previewTest';
import { dragWithLongPress, getPoint, startLongPress, startTouch } from './touchInput';

const HOUR_HEIGHT = 72;
const ZOOMED_HOUR_HEIGHT = 180;
const BUDGET_BLOCK = 'Draft quarterly budget, 10:30–11:15';

test.beforeEach(({ page }) => openCalendar(page));

test('a 45-minute task dragged to 10:00 appears once in Day, Week and Month', async ({ page }) => {
  await dragWithLongPress(
    page,
    await getDrawerCardPoint(page, 'Back up the photos'),
    await getHourPoint(page, '10:00'),
  );

  await expect(findControl(page, 'Back up the photos, 10:00–10:45')).toHaveCount(1);
  await pressControl(page, 'Week');
  await expect(page.getByRole('button', { name: /10:00 Back up the photos/ })).toHaveCount(1);
  await pressControl(page, 'Month');
  await expect(findControl(page, /^Back up the photos/)).toHaveCount(1);
});

test.describe('beside the tablet sidebar', () => {
  test.use({ viewport: { width: 1194, height: 834 } });

  test('a task lands in the column under the finger', async ({ page }) => {
    await pressControl(page, 'Week');
    const startPoint = await getDrawerCardPoint(page, 'Back up the photos');

    await dragWithLongPress(page, startPoint, await getHourPoint(page, '10:00', 'Saturday'));

    await expect(page.getByText('Scheduled for Saturday 10:00–10:45')).toBeVisible();
  });
});

test('a block moves to another day in 3 Days', async ({ page }) => {
  await pressControl(page, '3 Days');
  const { x } = await getHourPoint(page, '12:00', 'Friday');
  const startPoint = await getPoint(findControl(page, BUDGET_BLOCK));

  await dragWithLongPress(page, startPoint, { x, y: startPoint.y + HOUR_HEIGHT });

  await expect(page.getByText('Scheduled for Friday 11:30–12:15')).toBeVisible();
});

test('a 15-minute block with free time around it is a full-size touch target', async ({ page }) => {
  const { x, y } = await getPoint(findControl(page, 'Change time of Draft quarterly budget'));
  await dragWithLongPress(page, { x, y }, { x, y: y - HOUR_HEIGHT / 2 });

  const box = await findControl(page, 'Draft quarterly budget, 10:30–10:45').boundingBox();

  expect(box?.height).toBe(44);
});

test('a block follows the finger after zooming in', async ({ page }) => {
  await pressControl(page, 'Zoom in');
  await findControl(page, BUDGET_BLOCK).scrollIntoViewIfNeeded();
  const { x, y } = await getPoint(findControl(page, BUDGET_BLOCK));

  await dragWithLongPress(page, { x, y }, { x, y: y + ZOOMED_HOUR_HEIGHT / 2 });

  await expect(findControl(page, 'Draft quarterly budget, 11:00–11:45')).toBeVisible();
});

test('the handle resizes a block', async ({ page }) => {
  const { x, y } = await getPoint(findControl(page, 'Change time of Draft quarterly budget'));

  await dragWithLongPress(page, { x, y }, { x, y: y + HOUR_HEIGHT });

  await expect(findControl(page, 'Draft quarterly budget, 10:30–12:15')).toBeVisible();
});

test('a block dropped on the drawer is unscheduled', async ({ page }) => {
  const drawerPoint = await getPoint(findControl(page, /tasks to schedule/));

  await dragWithLongPress(page, await getPoint(findControl(page, BUDGET_BLOCK)), drawerPoint);

  await expect(findControl(page, 'Schedule Draft quarterly budget')).toHaveCount(1);
});

test('holding a task at the bottom edge scrolls to the end of the day', async ({ page }) => {
  const edgePoint = await getPoint(page.getByTestId('timeGrid'), 0.5, 0.99);
  const touch = await startLongPress(page, await getDrawerCardPoint(page, 'Back up the photos'));

  await touch.moveTo(edgePoint);

  await expect(page.getByTestId('timeGrid').getByText('23:45–00:30')).toBeVisible();
});

test('a swipe to the left shows the next day', async ({ page }) => {
  const { y } = await getHourPoint(page, '12:00');
  const touch = await startTouch(page, { x: 320, y });

  await touch.moveTo({ x: 100, y });
  await touch.endTouch();

  await expect(findControl(page, /^Lunch with the design team/)).toBeVisible();
});

test('a drag with a mouse does not also open the task', async ({ page }) => {
  const { x, y } = await getPoint(findControl(page, BUDGET_BLOCK));

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.getByText('Drop here to unschedule').waitFor();
  await page.mouse.move(x, y + HOUR_HEIGHT / 4, { steps: 3 });
  await page.mouse.up();

  await expect(findControl(page, 'Draft quarterly budget, 10:45–11:30')).toBeVisible();
});
