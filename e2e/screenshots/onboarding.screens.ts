import { openApp, pressControl, test, typeText } from '../previewTest';
import { saveScreenshots } from './saveScreenshots';

test('onboarding', async ({ page }) => {
  await openApp(page, { scenario: 'first-launch', calendarPermission: 'undetermined' });
  await saveScreenshots(page, 'onboarding-1-welcome');
  await pressControl(page, 'Try it with one task');
  await typeText(page, 'New task', 'Renew the car insurance');
  await saveScreenshots(page, 'onboarding-2-capture');
  await pressControl(page, 'Add to Inbox');
  await saveScreenshots(page, 'onboarding-3-clarify');
  await pressControl(page, 'Next action');
  await pressControl(page, '@calls');
  await saveScreenshots(page, 'onboarding-4-next-action');
  await pressControl(page, 'Continue');
  await saveScreenshots(page, 'onboarding-5-calendar');
  await pressControl(page, 'Connect my calendar');
  await saveScreenshots(page, 'onboarding-6-schedule');
  await pressControl(page, 'Confirm this time');
  await saveScreenshots(page, 'onboarding-7-notifications');
});
