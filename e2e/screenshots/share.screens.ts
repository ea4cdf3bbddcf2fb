import { openApp, test } from '../previewTest';
import { saveScreenshots } from './saveScreenshots';

const LAUNCH_OPTIONS = {
  'share-page': { sharedText: 'How to tile a bathroom wall https://example.com/guides/tiling' },
  'share-during-onboarding': {
    scenario: 'first-launch',
    sharedText: `Your boiler service is due\n\n${'Reply with a morning or an afternoon that suits you. '.repeat(14)}`,
  },
  'share-refused': { sharedText: ' ' },
} as const;

for (const [name, options] of Object.entries(LAUNCH_OPTIONS)) {
  test(name, async ({ page }) => {
    await openApp(page, options);
    await saveScreenshots(page, name);
  });
}
