import type { Page } from '@playwright/test';

import { openApp, test } from '../previewTest';
import { saveScreenshots } from './saveScreenshots';

const DATABASE_SAVE_DELAY_MS = 1_000;

/** In the preview's database file, sets the first byte of each match to 31, and reloads. */
async function openModifiedDatabase(page: Page, pattern: RegExp) {
  await openApp(page, { networkState: 'offline' });
  await page.waitForTimeout(DATABASE_SAVE_DELAY_MS);
  await page.evaluate(async (bytePattern) => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const storage = await getResult(indexedDB.open('keyval-store'));
    const transaction = storage.transaction('keyval', 'readwrite');
    const cursor = await getResult(transaction.objectStore('keyval').openCursor());
    const bytes: Uint8Array = cursor?.value;
    const text = new TextDecoder('latin1').decode(bytes);
    for (const { index } of text.matchAll(bytePattern)) bytes[index] = 31;
    cursor?.update(bytes);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, pattern);
  await page.reload();
}

test('corrupt row', async ({ page }) => {
  await openModifiedDatabase(page, /Submit expenses/g);
  await page.getByText('Couldn’t read 1 saved item').waitFor();
  await saveScreenshots(page, 'today-corrupt-row');
});

test('database from a newer version', async ({ page }) => {
  // Byte 63 of the header is the low byte of `user_version`.
  await openModifiedDatabase(page, /(?<=^.{63})./gs);
  await page.getByText('Couldn’t open your data').waitFor();
  await saveScreenshots(page, 'newer-database');
});
