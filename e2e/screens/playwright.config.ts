import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './support/inspectors';
import type { ScreenOptions } from './support/screenTest';

/** `npm run screenshots`. Under the root configuration the same scenarios run axe instead. */
export default defineConfig<ScreenOptions>(baseConfig, {
  testDir: '.',
  outputDir: '../../test-results/screens',
  use: { inspectionMode: 'screenshots' },
  projects: [
    { name: 'phone', use: { viewport: PHONE_VIEWPORT } },
    { name: 'desktop', use: { viewport: DESKTOP_VIEWPORT }, testIgnore: 'extremes.spec.ts' },
  ],
});
