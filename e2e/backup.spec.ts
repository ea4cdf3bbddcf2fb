import { expect, pressControl, test } from './previewTest';
import { chooseFiles, downloadExport, openSettings } from './transferFiles';

test('a downloaded backup restores into an empty app', async ({ page }) => {
  await openSettings(page);
  const backupPath = await downloadExport(page, /^Export a backup/);

  await openSettings(page, { scenario: 'empty' });
  await pressControl(page, 'Restore a backup');
  await chooseFiles(page, 'Choose a backup', backupPath);
  await pressControl(page, /^Restore \d+ items/);
  await pressControl(page, 'Done');
  await pressControl(page, 'Back');
  await pressControl(page, 'Today');

  await expect(page.getByText('Draft quarterly budget').first()).toBeVisible();
});
