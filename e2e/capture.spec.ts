import { expect, findControl, openApp, pressControl, test } from './previewTest';

test('a captured and clarified task stays among tomorrow’s events after a reload', async ({
  page,
}) => {
  await openApp(page, { scenario: 'empty' });
  await pressControl(page, 'Capture');
  await findControl(page, 'New task').pressSequentially('call dentist tomorrow 2pm @calls');
  await pressControl(page, 'Add to Inbox');
  await pressControl(page, 'Inbox');
  await pressControl(page, 'Clarify call dentist');
  await pressControl(page, 'Next action');
  await pressControl(page, 'Add to Next Actions');
  await pressControl(page, 'Done');
  await page.waitForTimeout(500);

  await page.reload();
  await pressControl(page, 'Thursday 11 March');

  await expect(findControl(page, /^(Lunch|call dentist|Swimming)/)).toHaveText([
    /Lunch with the design team/,
    /call dentist.*@calls/,
    /Swimming lesson/,
  ]);
});
