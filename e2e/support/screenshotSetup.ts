import { loadDemoData } from '@/dev/demo/loadDemoData';
import { getToday, toCompanyDate } from '@/scripts/lib/companyTime';

import { saveSnapshot } from './databaseSnapshot';
import { startTestEnvironment } from './testEnvironment';

/** Scenes take place late on today's morning, whenever they run. */
export function getSceneTime(): Date {
  return toCompanyDate(getToday(), '11:57');
}

export default function setUpScreenshots() {
  return startTestEnvironment(async ({ installation, erpKey }) => {
    await loadDemoData(installation, erpKey, getSceneTime());
    await saveSnapshot(installation.databaseName);
  });
}
