import type { Page } from '@playwright/test';

import { findControl, openApp, pressControl, test, typeText } from '../previewTest';
import { leaveScreen } from './leaveScreen';
import { saveScreenshots } from './saveScreenshots';

async function openBrowse(...[page, options]: Parameters<typeof openApp>) {
  await openApp(page, options);
  await pressControl(page, 'Browse');
}

async function pressAndSave(page: Page, label: string | RegExp, screenshotName: string) {
  await pressControl(page, label);
  await saveScreenshots(page, screenshotName);
}

test('project screens', async ({ page }) => {
  await openBrowse(page);
  await saveScreenshots(page, 'projects-browse');
  await pressAndSave(page, 'See all', 'projects');
  await pressAndSave(page, /^Spring offsite/, 'project');
  await pressAndSave(page, /^Status/, 'project-status');
  await pressAndSave(page, /^Completed/, 'project-complete');
  await pressControl(page, 'Cancel');
  await leaveScreen(page);
  await pressAndSave(page, /^Run a 10k/, 'project-no-next-action');
  await leaveScreen(page);
  await pressControl(page, /^Home upkeep/);
  await typeText(page, 'New action', 'Clear the gutters saturday @home');
  await saveScreenshots(page, 'project-inline-add');
  await pressControl(page, 'Add action');
  await findControl(page, 'Reorder').last().click();
  await pressAndSave(page, /^Buy paint samples/, 'project-reorder');
  await leaveScreen(page);
  await leaveScreen(page);
  await pressControl(page, /^On hold/);
  await pressAndSave(page, /^Garden redesign/, 'project-on-hold');
  await leaveScreen(page);
  await pressAndSave(page, /^Finished/, 'projects-finished');
  await pressControl(page, 'New project');
  await typeText(page, 'Name', 'summer trip');
  await pressAndSave(page, 'Create project', 'project-form');
});

test('area and context screens', async ({ page }) => {
  await openBrowse(page);
  await pressAndSave(page, /^Areas/, 'areas');
  await pressAndSave(page, /^Household/, 'area');
  await leaveScreen(page);
  await leaveScreen(page);
  await pressControl(page, /^Contexts/);
  await pressAndSave(page, /^@computer/, 'context');
  await pressControl(page, 'Edit context');
  await pressAndSave(page, 'Only at certain hours', 'context-form');
  await pressControl(page, 'Save');
  await leaveScreen(page);
  await saveScreenshots(page, 'contexts');
});

test('200 projects', async ({ page }) => {
  await openBrowse(page, { scenario: 'large' });
  await pressAndSave(page, 'See all', 'projects-large');
  await pressAndSave(page, /, Next: /, 'project-large');
  await pressAndSave(page, 'Delete project', 'project-delete');
});

test('empty projects, areas and contexts', async ({ page }) => {
  await openBrowse(page, { scenario: 'empty', entitlement: 'none' });
  await pressAndSave(page, 'See all', 'projects-empty');
  await leaveScreen(page);
  await pressAndSave(page, 'Areas', 'areas-empty');
  await pressControl(page, 'New area');
  await typeText(page, 'Name', 'Friends, family and the neighbourhood association');
  await pressControl(page, 'Add area');
  await pressAndSave(page, /^Friends/, 'area-empty');
  await leaveScreen(page);
  await leaveScreen(page);
  await pressAndSave(page, 'Contexts', 'contexts-empty');
  await pressControl(page, 'New context');
  await typeText(page, 'Name', 'errands');
  await pressControl(page, 'Add context');
  await pressAndSave(page, /^@errands/, 'context-empty');
});

for (const scenario of ['sample', 'empty'] as const) {
  test(`weekly review of the ${scenario} scenario`, async ({ page }) => {
    const suffix = scenario === 'empty' ? '-empty' : '';
    await openBrowse(page, { scenario, calendarPermission: suffix ? 'denied' : 'granted' });
    await pressAndSave(page, /^(Weekly )?Review$/, `review${suffix}`);
    await pressAndSave(page, 'Start review', `review-inbox${suffix}`);
    for (const step of ['projects', 'waiting', 'someday', 'calendar']) {
      await pressAndSave(page, 'Next step', `review-${step}${suffix}`);
    }
    await leaveScreen(page);
    await saveScreenshots(page, `review-resume${suffix}`);
    await pressControl(page, 'Continue review');
    await page.waitForTimeout(500);
    await pressAndSave(page, 'Finish review', `review-summary${suffix}`);
  });
}
