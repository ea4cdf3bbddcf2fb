import type { Page } from '@playwright/test';

import { expect, findControl, openApp, pressControl, test } from './previewTest';

/** Touches the first row's handle, moves the touch to `targetY`, and returns a release function. */
async function dragFirstRow(page: Page, targetY: number) {
  const bounds = await page.getByTestId('reorderHandle').first().boundingBox();
  const x = bounds!.x + bounds!.width / 2;
  const startY = bounds!.y + bounds!.height / 2;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y: startY }],
  });
  for (let y = startY; y <= targetY; y += 10) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('dragging the first action down makes the second one the next action', async ({ page }) => {
  await openApp(page);
  for (const label of ['Browse', 'See all', /^Home upkeep/, 'Reorder'])
    await pressControl(page, label);
  const thirdRowBounds = await findControl(page, /, 3 of 4$/).boundingBox();

  const releaseTouch = await dragFirstRow(page, thirdRowBounds!.y + thirdRowBounds!.height);
  await releaseTouch();

  await expect(findControl(page, 'Book the boiler service, 3 of 4')).toBeVisible();
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
  await expect(findControl(page, 'Home upkeep, Next: Buy paint samples')).toBeVisible();
});

test('holding a row at the bottom edge scrolls a long list to its end', async ({ page }) => {
  await openApp(page, { scenario: 'large' });
  for (const label of ['Browse', 'See all', 'Reorder']) await pressControl(page, label);
  const firstRowLabel = await findControl(page, /, 1 of \d+$/).getAttribute('aria-label');
  const [title, rowCount] = firstRowLabel!.split(', 1 of ');

  const releaseTouch = await dragFirstRow(page, 770);
  await expect(
    findControl(page, firstRowLabel!).getByText(rowCount!, { exact: true }),
  ).toBeAttached();
  await releaseTouch();

  await expect(findControl(page, `${title}, ${rowCount} of ${rowCount}`)).toBeInViewport();
});
