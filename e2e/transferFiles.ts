import type { FileChooser, Page } from '@playwright/test';

import { openApp, pressControl } from './previewTest';

export async function openSettings(page: Page, options: Parameters<typeof openApp>[1] = {}) {
  await openApp(page, options);
  await pressControl(page, 'Browse');
  await pressControl(page, 'Settings');
}

export async function chooseFiles(
  page: Page,
  label: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, label);
  await (await fileChooser).setFiles(files);
}

/** Returns the path of the file that pressing the control downloads. */
export async function downloadExport(page: Page, label: RegExp) {
  const download = page.waitForEvent('download');
  await pressControl(page, label);
  return (await download).path();
}
