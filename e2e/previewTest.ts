import { test as baseTest, expect, type Page } from '@playwright/test';

import type { DevOptions } from '../dev/devOptions';

export { expect };

/** Fails on any console error or uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    // Against a dev server, a hot reload would interrupt the test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export async function openApp(page: Page, options: Partial<DevOptions> = {}) {
  const query = new URLSearchParams({ scenario: 'sample', now: '2027-03-10T10:20', ...options });
  await page.goto(`/?${query}`);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
}

/** Finds controls by accessibility label, except those behind a sheet or another screen. */
export function findControl(page: Page, label: string | RegExp) {
  return page.getByLabel(label, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function pressControl(page: Page, label: string | RegExp) {
  await findControl(page, label).first().click();
}

export async function typeText(page: Page, label: string | RegExp, text: string) {
  await findControl(page, label).fill(text);
}
