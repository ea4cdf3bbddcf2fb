import { expect, findControl, openApp, pressControl, test } from './previewTest';
import { startSwipe } from './startSwipe';

test('a swipe completes a task without opening it', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Next');

  await startSwipe(page, /^Book the boiler service/, 120);
  await page.mouse.up();

  await expect(page.getByText('Completed “Book the boiler service”')).toBeVisible();
  await expect(findControl(page, 'Filter and select')).toBeVisible();
});

test('a long press selects an Inbox item', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Inbox');

  await findControl(page, 'The kitchen tap drips').click({ delay: 1_000 });

  await expect(page.getByText('1 selected')).toBeVisible();
});

test('Return adds a checklist step and keeps the focus for the next one', async ({ page }) => {
  await openApp(page);
  await pressControl(page, /^Renew car insurance/);

  await pressControl(page, 'Checklist');
  await findControl(page, 'New step').pressSequentially('Map\nHat\n', { delay: 50 });

  await expect(findControl(page, /^Remove step (Map|Hat)$/)).toHaveCount(2);
});

test('a long Logbook loads further pages with at most 40 rows mounted', async ({ page }) => {
  await openApp(page, { scenario: 'large' });
  await pressControl(page, 'Browse');
  await pressControl(page, 'Logbook');
  await findControl(page, /^Reopen /)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(page.getByText('February 2027')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });

  expect(await findControl(page, /^Reopen /).count()).toBeLessThanOrEqual(40);
});
