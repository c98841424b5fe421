import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { addDays, type LocalDate } from '@/domain/calendar';
import { type ApiClient, createFileForm, type Schemas } from '@/scripts/lib/apiClient';

import { mapValues } from './context';
import { DEMO_ORDERS } from './orders';
import { DEMO_MACHINES, DEMO_TEAM_NAME, DEMO_USERS } from './people';

type Geodata = { sites: Record<string, object>; rescuePoints: Schemas['RescuePoint'][] };

async function upsertRecord(erp: ApiClient, resource: string, record: object): Promise<string> {
  const [{ id }] = await erp.put<[{ id: string }]>(`/erp/${resource}`, [record]);
  return id;
}

export async function loadUsers(erp: ApiClient): Promise<void> {
  await upsertRecord(erp, 'teams', { name: DEMO_TEAM_NAME });
  const users = Object.entries(DEMO_USERS).map(([name, { summary, ...fields }]) => ({
    ...fields,
    role: name === 'anna' ? 'lead' : 'worker',
    teamName: DEMO_TEAM_NAME,
    // The German regulator keeps 0171 39200 00 to 99 free for fiction.
    phone: `+49 171 39200${fields.personnelNumber.slice(1)}`,
    language: 'de',
  }));
  await erp.put('/erp/users', users);
}

export function loadMachines(erp: ApiClient) {
  return mapValues(DEMO_MACHINES, (machine) => upsertRecord(erp, 'machines', machine));
}

/** Loads the orders with their boundaries, documents and rescue points, and returns their ids. */
export async function loadOrders(erp: ApiClient, today: LocalDate, filesDirectory: string) {
  const geodata: Geodata = JSON.parse(
    await readFile(path.join(filesDirectory, 'geodata.json'), 'utf8'),
  );
  await erp.put('/erp/rescue-points', geodata.rescuePoints);

  return mapValues(DEMO_ORDERS, async (order) => {
    const orderId = await upsertRecord(erp, 'orders', {
      ...order.fields,
      ...(order.site && geodata.sites[order.site]),
      number: `${today.slice(0, 4)}-${order.serialNumber}`,
      dueDate: addDays(today, order.dueInDays),
      assigneePersonnelNumbers: order.crew.map((name) => DEMO_USERS[name].personnelNumber),
    });
    for (const fileName of order.documents ?? []) {
      const content = await readFile(path.join(filesDirectory, fileName));
      await erp.post(`/erp/orders/${orderId}/documents`, createFileForm(fileName, content));
    }
    return orderId;
  });
}
