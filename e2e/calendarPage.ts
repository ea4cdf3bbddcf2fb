import type { Page } from '@playwright/test';

import { findControl, openApp, pressControl } from './previewTest';
import { getPoint } from './touchInput';
import type { DevOptions } from '../dev/devOptions';

export async function openCalendar(page: Page, options?: Partial<DevOptions>) {
  await openApp(page, options);
  await pressControl(page, 'Browse');
  await pressControl(page, 'Calendar');
  await page.waitForFunction(() => document.querySelector('[data-testid=timeGrid]')?.scrollTop);
}

/** Returns a point on the line at which the hour `time` starts. */
export function getHourPoint(page: Page, time: string, day = 'today') {
  return getPoint(findControl(page, `Schedule a task ${day} at ${time}`), 0.5, 0);
}

export async function getDrawerCardPoint(page: Page, title: string) {
  const card = findControl(page, `Schedule ${title}`);
  await card.evaluate((element) => element.scrollIntoView({ inline: 'center', block: 'nearest' }));
  return getPoint(card);
}
