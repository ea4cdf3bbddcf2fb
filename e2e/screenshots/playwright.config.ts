import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

// These flows set their own window sizes, so one project runs them.
const WITHOUT_RESIZING_FLOWS = { testIgnore: 'tablet.screens.ts' };
const WITHOUT_PHONE_FLOWS = { grepInvert: /@phone/ };

export default defineConfig({
  ...baseConfig,
  testMatch: '*.screens.ts',
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } }, ...WITHOUT_RESIZING_FLOWS },
    {
      name: 'small-phone',
      use: { viewport: { width: 360, height: 640 } },
      ...WITHOUT_RESIZING_FLOWS,
    },
    { name: 'tablet', use: { viewport: { width: 1194, height: 834 } }, ...WITHOUT_PHONE_FLOWS },
    {
      name: 'tablet-portrait',
      use: { viewport: { width: 834, height: 1194 } },
      ...WITHOUT_RESIZING_FLOWS,
      ...WITHOUT_PHONE_FLOWS,
    },
  ],
});
