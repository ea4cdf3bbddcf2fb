import type { Page } from '@playwright/test';

import { test } from '../previewTest';

const ANIMATION_DURATION_MS = 450;

/** Writes screenshots/<project>/<name>.<light|dark>.png. */
export async function saveScreenshots(page: Page, name: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // A screen's content mounts in a transition, which ends before the browser is idle.
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 5_000 })),
    );
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: `screenshots/${test.info().project.name}/${name}.${colorScheme}.png`,
    });
  }
}
