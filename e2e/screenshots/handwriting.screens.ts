import type { Page } from '@playwright/test';

import { expect, findControl, openApp, pressControl, test } from '../previewTest';
import { getPoint, startTouch } from '../touchInput';
import { chooseFiles, openSettings } from '../transferFiles';
import { saveScreenshots } from './saveScreenshots';
import backup from '../../test/fixtures/version1/backup.json';

function scrollToControl(page: Page, label: RegExp) {
  return findControl(page, label).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
}

/** Replaces the ink of the sample's budget task through a backup, and opens that task. */
async function openRestoredInk(page: Page, data: string) {
  const ink = [{ ...backup.records.ink[0], id: 'budget', updatedAt: backup.exportedAt, data }];
  const settings = { ...backup.settings, accent: 'indigo' };
  await openSettings(page);
  await pressControl(page, 'Restore a backup');
  await chooseFiles(page, 'Choose a backup', {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify({ ...backup, records: { ink }, settings })),
  });
  await pressControl(page, /^Restore 1 item/);
  await pressControl(page, 'Done');
  await pressControl(page, 'Back');
  await pressControl(page, 'Today');
  await pressControl(page, /^Draft quarterly budget/);
}

test('a task with handwriting', async ({ page }) => {
  await openApp(page);
  await pressControl(page, /^Draft quarterly budget/);
  await scrollToControl(page, /^Handwriting, /);
  await saveScreenshots(page, 'handwriting-section');

  await pressControl(page, 'Write in full screen');
  await pressControl(page, 'Red pen');
  const viewport = findControl(page, /^Handwriting, /);
  const { x, y } = await getPoint(viewport, 0, 0);
  const touch = await startTouch(page, { x: x + 210, y: y + 240 });
  await touch.moveTo({ x: x + 275, y: y + 236 });
  await touch.endTouch();
  await expect(findControl(page, 'Handwriting, 8 strokes')).toBeVisible();
  await saveScreenshots(page, 'handwriting-editor');
});

test('a task without handwriting', async ({ page }) => {
  await openApp(page);
  await pressControl(page, /^Renew car insurance/);
  await scrollToControl(page, /^Handwriting/);
  await saveScreenshots(page, 'handwriting-section-empty');

  await pressControl(page, /^(Handwriting|Write in full screen)$/);
  await pressControl(page, 'Eraser');
  await saveScreenshots(page, 'handwriting-editor-empty');
});

test('unreadable handwriting', { tag: '@phone' }, async ({ page }) => {
  await openRestoredInk(page, '{"version":2}');
  await scrollToControl(page, /^Clear$/);
  await saveScreenshots(page, 'handwriting-unreadable');
});

test('a stylus stroke past the size limit', { tag: '@phone' }, async ({ page }) => {
  const strokes = [{ color: 'blue', points: `200,600 600,0${' 0,0'.repeat(62_472)}` }];
  await openRestoredInk(page, JSON.stringify({ version: 1, width: 300, height: 200, strokes }));
  await pressControl(page, 'Write in full screen');
  await pressControl(page, 'Blue pen');
  const point = await getPoint(findControl(page, /^Handwriting, /));
  const session = await page.context().newCDPSession(page);
  for (const type of ['mousePressed', 'mouseReleased'] as const) {
    await session.send('Input.dispatchMouseEvent', {
      type,
      ...point,
      pointerType: 'pen',
      button: 'left',
      clickCount: 1,
    });
  }
  await expect(page.getByText(/holds up to 250 KB/)).toBeVisible();
  await saveScreenshots(page, 'handwriting-size-limit');
});
