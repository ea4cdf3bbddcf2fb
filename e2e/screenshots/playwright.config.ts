import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.screens.ts',
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'small-phone', use: { viewport: { width: 360, height: 640 } } },
    { name: 'tablet', use: { viewport: { width: 1194, height: 834 } } },
    { name: 'tablet-portrait', use: { viewport: { width: 834, height: 1194 } } },
  ],
});
