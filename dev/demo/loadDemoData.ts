import path from 'node:path';

import { getLocalDate } from '@/domain/calendar';
import { createApiClient, signIn } from '@/scripts/lib/apiClient';
import { COMPANY_TIME_ZONE } from '@/scripts/lib/companyTime';
import { generateIfChanged } from '@/scripts/lib/generatedFiles';
import { devDataDirectory, devDirectory, getPythonTool } from '@/scripts/lib/paths';
import { getCommandOutput } from '@/scripts/lib/processes';
import { createCliCommand, getApiUrl, type Installation } from '@/scripts/lib/server';

import { loadChats } from './chats';
import { type DemoContext, mapValues } from './context';
import { loadHours } from './hours';
import { loadMachines, loadOrders, loadUsers } from './officeData';
import { DEMO_USERS } from './people';
import { loadProgress, setFinalStatuses } from './progress';

async function generateFiles(outputDirectory: string): Promise<void> {
  await generateIfChanged(outputDirectory, ['dev/demo/files'], {
    executable: getPythonTool('python'),
    args: [path.join(devDirectory, 'demo/files/generate.py'), outputDirectory],
  });
}

/** Fills an empty, running installation through its public interfaces, with dates up to `now`, which is today. */
export async function loadDemoData(
  installation: Installation,
  erpKey: string,
  now = new Date(),
): Promise<void> {
  const apiUrl = getApiUrl(installation);
  const erp = createApiClient(apiUrl, erpKey);
  const today = getLocalDate(now, COMPANY_TIME_ZONE);
  const filesDirectory = path.join(devDataDirectory, 'demo-files');
  await Promise.all([generateFiles(filesDirectory), loadUsers(erp)]);

  const context: DemoContext = {
    now,
    today,
    erp,
    filesDirectory,
    clients: await mapValues(DEMO_USERS, (user) => signIn(apiUrl, user)),
    machineIds: await loadMachines(erp),
    orderIds: await loadOrders(erp, today, filesDirectory),
  };
  await Promise.all([
    getCommandOutput(
      createCliCommand(installation, [
        'import',
        'tiles',
        path.join(filesDirectory, 'forest.mbtiles'),
      ]),
    ),
    loadHours(context),
    loadProgress(context),
    // The server replaces a message's time when it is in the future.
    loadChats({ ...context, now: new Date() }),
  ]);
  await setFinalStatuses(context);
  // A phone's sync reads the orders, which sets the last sync time that the review shows.
  await context.clients.tom.get('/orders');
  await erp.put('/erp/users', [
    { personnelNumber: DEMO_USERS.paul.personnelNumber, active: false },
  ]);
}
