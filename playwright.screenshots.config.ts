import { defineConfig } from '@playwright/test';

import type { ScreenshotOptions } from './e2e/support/screenshots';
import testConfig from './playwright.config';

const LOCALES = { de: 'de-DE', en: 'en-GB' };
const VIEWPORTS = { 320: { width: 320, height: 640 }, 390: { width: 390, height: 844 } };

function createProject(
  language: ScreenshotOptions['language'],
  colorScheme: 'light' | 'dark',
  width: keyof typeof VIEWPORTS,
  fontScale = 1,
) {
  return {
    name: `${language}-${colorScheme}-${width}${fontScale === 1 ? '' : '-large'}`,
    use: {
      language,
      locale: LOCALES[language],
      colorScheme,
      viewport: VIEWPORTS[width],
      fontScale,
    },
  };
}

export default defineConfig<ScreenshotOptions>({
  ...testConfig,
  testDir: 'e2e/screenshots',
  testIgnore: [],
  globalSetup: './e2e/support/screenshotSetup.ts',
  use: { ...testConfig.use, deviceScaleFactor: 2 },
  // Each language meets each colour scheme and each width.
  projects: [
    createProject('en', 'light', 390),
    createProject('de', 'light', 320),
    createProject('de', 'dark', 390),
    createProject('en', 'dark', 320),
    createProject('de', 'light', 390, 2),
  ],
});
