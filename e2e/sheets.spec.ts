import { expect, findControl, openApp, pressControl, test } from './previewTest';
import { getPoint, startTouch } from './touchInput';

async function openCapture(page) {
  await openApp(page, { scenario: 'empty' });
  await pressControl(page, 'Capture');
  // A trial click waits until the sheet has stopped moving.
  await findControl(page, 'Flag').click({ trial: true });
}

for (const [device, viewport] of Object.entries({
  phone: { width: 390, height: 844 },
  tablet: { width: 1194, height: 834 },
})) {
  test(`a tap beside a sheet closes it on a ${device}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openCapture(page);

    await page.touchscreen.tap(200, 30);

    await expect(page.getByLabel('Close sheet')).toHaveCount(0);
  });
}

test('dragging a sheet down closes it', async ({ page }) => {
  await openCapture(page);

  const touch = await startTouch(page, await getPoint(page.getByLabel('Bottom sheet handle')));
  await touch.moveTo({ x: 195, y: 840 });
  await touch.endTouch();

  await expect(page.getByLabel('Close sheet')).toHaveCount(0);
});
