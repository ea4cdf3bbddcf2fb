import { expect, findControl, openApp, pressControl, test } from './previewTest';

test('a check-in on Today is still there after a reload', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Add 1: Drink water');
  await page.waitForTimeout(500);

  await page.reload();

  await expect(findControl(page, /^Drink water,/)).toContainText('6 of 8 glasses');
});

test('holding the add button opens the field for typing an amount', async ({ page }) => {
  await openApp(page);

  await findControl(page, 'Add 1: Drink water').click({ delay: 1_000 });

  await expect(findControl(page, /^Total for the day/)).toHaveValue('5');
});
