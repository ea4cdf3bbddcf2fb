import type { Page } from '@playwright/test';

import { findControl } from './previewTest';

/** Drags the control with `label` horizontally by `distance`, without releasing it. */
export async function startSwipe(page: Page, label: RegExp, distance: number) {
  const box = await findControl(page, label).first().boundingBox();
  if (!box) throw new Error(`No visible control matches ${label}`);
  const [centerX, centerY] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(centerX, centerY);
  await page.mouse.down();
  await page.mouse.move(centerX + distance, centerY, { steps: 6 });
}
