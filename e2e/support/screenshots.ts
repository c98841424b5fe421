import path from 'node:path';

import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { DEMO_USERS } from '@/dev/demo/people';
import de from '@/locales/de';
import en from '@/locales/en';
import { type ApiClient, createApiClient } from '@/scripts/lib/apiClient';
import { rootDirectory } from '@/scripts/lib/paths';

import { restoreSnapshot } from './databaseSnapshot';
import { emulateFontScale } from './fontScale';
import { expect, test as phoneTest } from './index';
import { getSceneTime } from './screenshotSetup';

export { DEMO_USERS, expect };
export { DEMO_ORDERS } from '@/dev/demo/orders';

export type ScreenshotOptions = { language: 'de' | 'en'; fontScale: number };

type Fixtures = {
  demoData: void;
  /** The ERP API, to change the demo data for a scene. */
  erp: ApiClient;
  /** The app's texts in the project's language. */
  t: TFunction;
  /** Saves screenshots/PROJECT/NAME.png, of the `phone` fixture unless a page is given. */
  capture: (name: string, page?: Page) => Promise<void>;
};

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
/** Sheets and progress bars animate in JavaScript, which a screenshot does not wait for. */
const ANIMATION_DURATION_MS = 600;

export const test = phoneTest.extend<ScreenshotOptions & Fixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],
  startTime: ({}, use) => use(getSceneTime()),
  erp: ({ environment }, use) => use(createApiClient(environment.apiUrl, environment.erpKey)),

  // Every scene starts from the unchanged demo data, with all users in the project's language.
  demoData: [
    async ({ environment, erp, language }, use) => {
      await restoreSnapshot(environment.installation.databaseName);
      await erp.put(
        '/erp/users',
        Object.values(DEMO_USERS).map(({ personnelNumber }) => ({ personnelNumber, language })),
      );
      await use();
    },
    { auto: true },
  ],

  preparePhone: ({ fontScale }, use) =>
    use(async ({ context, page }) => {
      if (fontScale !== 1) await context.addInitScript(emulateFontScale, fontScale);
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    }),

  t: async ({ language }, use) => {
    const resources = { de: { translation: de }, en: { translation: en } };
    await use(
      await createInstance().init({
        lng: language,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  capture: ({ phone }, use, { project }) =>
    use(async (name, page = phone.page) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(rootDirectory, 'screenshots', project.name, `${name}.png`),
      });
    }),
});
