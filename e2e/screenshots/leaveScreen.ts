import type { Page } from '@playwright/test';

import { findControl, pressControl } from '../previewTest';

/** Dismisses the top screen. A sidebar destination has no such button, so `tabLabel` is pressed. */
export async function leaveScreen(page: Page, tabLabel = 'Browse') {
  const dismissButton = findControl(page, /^(Back|Close|Minimize)$/).last();
  if (await dismissButton.isVisible()) await dismissButton.click();
  else await pressControl(page, tabLabel);
}
