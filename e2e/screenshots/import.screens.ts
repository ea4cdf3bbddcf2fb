import { findControl, pressControl, test } from '../previewTest';
import { chooseFiles, downloadExport, openSettings } from '../transferFiles';
import { saveScreenshots } from './saveScreenshots';

test('import from reminders', async ({ page }) => {
  await openSettings(page, { scenario: 'empty', entitlement: 'none' });
  await pressControl(page, 'Import tasks');
  await saveScreenshots(page, 'import');
  await pressControl(page, 'Import from Reminders');
  await saveScreenshots(page, 'import-lists');
  await pressControl(page, 'Preview import');
  await saveScreenshots(page, 'import-preview');
  await pressControl(page, /^Import \d+ tasks/);
  await saveScreenshots(page, 'import-success');
  for (const label of ['Done', 'Import tasks', 'Import from Reminders', 'Preview import']) {
    await pressControl(page, label);
  }
  await saveScreenshots(page, 'import-unchanged');
});

test('import progress', async ({ page }) => {
  const rows = Array.from({ length: 5_000 }, (_, index) => `task,Task ${index},4,1`);
  await openSettings(page, { scenario: 'empty', networkState: 'offline' });
  await pressControl(page, 'Import tasks');
  await chooseFiles(page, 'Choose a file', {
    name: 'Archive.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['TYPE,CONTENT,PRIORITY,INDENT', ...rows].join('\n')),
  });
  await pressControl(page, 'Preview import');
  await findControl(page, /^Import [\d,]+ tasks/).waitFor();
  // The import yields with a 0 ms timer after each batch. Delaying it keeps the progress visible.
  await page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) => scheduleTimer(callback, delayMs || 1_000);
  });
  await pressControl(page, /^Import [\d,]+ tasks/);
  await saveScreenshots(page, 'import-progress');
});

test('import failures', async ({ page }) => {
  await openSettings(page, { scenario: 'empty', calendarPermission: 'denied' });
  await pressControl(page, 'Import tasks');
  await pressControl(page, 'Import from Reminders');
  await saveScreenshots(page, 'import-denied');
  await chooseFiles(page, 'Choose a file', {
    name: 'prices.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Item,Price\n'),
  });
  await saveScreenshots(page, 'import-error');
});

test('export and restore', async ({ page }) => {
  await openSettings(page);
  const backupPath = await downloadExport(page, /^Export a backup/);
  await saveScreenshots(page, 'settings-data');
  await openSettings(page, { scenario: 'empty' });
  await pressControl(page, 'Restore a backup');
  await saveScreenshots(page, 'restore');
  await chooseFiles(page, 'Choose a backup', backupPath);
  await saveScreenshots(page, 'restore-preview');
  await pressControl(page, /^Restore \d+ items/);
  await saveScreenshots(page, 'restore-success');
});
