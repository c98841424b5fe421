import { randomBytes } from 'node:crypto';

import { createApiClient, createFileForm, type Schemas, signIn } from '@/scripts/lib/apiClient';
import { getToday } from '@/scripts/lib/companyTime';

import type { TestEnvironment } from './testEnvironment';

export type Office = Awaited<ReturnType<typeof createOffice>>;
export type TestUser = Schemas['ErpUser'] & { password: string };
type OrderFields = Partial<Schemas['ErpOrderUpsert']> & { assignees?: TestUser[] };

const PASSWORD = 'Rueckegasse-12';

function createUniqueKey(): string {
  return randomBytes(4).toString('hex');
}

/** The ERP API with a new team. Unique keys keep each test's records apart in one database. */
export async function createOffice({ apiUrl, erpKey }: Pick<TestEnvironment, 'apiUrl' | 'erpKey'>) {
  const erp = createApiClient(apiUrl, erpKey);
  const machineNames = new Set<string>();

  async function upsertRecord<Result>(path: string, record: object): Promise<Result> {
    const [result] = await erp.put<[Result]>(path, [record]);
    return result;
  }

  const team = await upsertRecord<Schemas['ErpTeam']>('/erp/teams', {
    name: `Crew ${createUniqueKey()}`,
  });

  /** Creates an English-speaking worker in the test's team. */
  async function createUser(fields: Partial<Schemas['ErpUserUpsert']> = {}): Promise<TestUser> {
    const key = createUniqueKey();
    const user = await upsertRecord<Schemas['ErpUser']>('/erp/users', {
      personnelNumber: key,
      email: `user-${key}@example.org`,
      displayName: 'Jonas Becker',
      role: 'worker',
      teamName: team.name,
      language: 'en',
      password: PASSWORD,
      ...fields,
    });
    return { ...user, password: fields.password ?? PASSWORD };
  }

  function updateUser({ personnelNumber }: TestUser, fields: Partial<Schemas['ErpUserUpsert']>) {
    return upsertRecord<Schemas['ErpUser']>('/erp/users', { personnelNumber, ...fields });
  }

  async function createMachine(fields: Partial<Schemas['ErpMachineUpsert']> = {}) {
    const record = {
      name: `Harvester ${createUniqueKey()}`,
      kind: 'Harvester',
      active: true,
      ...fields,
    };
    machineNames.add(record.name);
    return upsertRecord<Schemas['Machine']>('/erp/machines', record);
  }

  /** Machines belong to the whole company, so an active one would change the next test's screens. */
  async function deactivateMachines(): Promise<void> {
    for (const name of machineNames) await upsertRecord('/erp/machines', { name, active: false });
  }

  function updateOrder({ number }: { number: string }, { assignees, ...fields }: OrderFields) {
    return upsertRecord<Schemas['ErpOrder']>('/erp/orders', {
      number,
      assigneePersonnelNumbers: assignees?.map((user) => user.personnelNumber),
      ...fields,
    });
  }

  /** Creates an open order that is due today, and so appears on the Dashboard. */
  function createOrder(fields: OrderFields = {}) {
    const defaults = {
      title: 'Spruce thinning',
      client: 'Eichberg forest office',
      dueDate: getToday(),
      assignees: [],
    };
    return updateOrder({ number: `T-${createUniqueKey()}` }, { ...defaults, ...fields });
  }

  async function listRecords<Record>(path: string, query = ''): Promise<Record[]> {
    const page = await erp.get<{ records: Record[]; cursor: string; hasMore: boolean }>(
      path + query,
    );
    if (!page.hasMore) return page.records;
    const nextQuery = `?since=${encodeURIComponent(page.cursor)}`;
    return [...page.records, ...(await listRecords<Record>(path, nextQuery))];
  }

  async function getOrder(orderId: string) {
    const orders = await listRecords<Schemas['ErpOrder']>('/erp/orders');
    return orders.find((order) => order.id === orderId);
  }

  async function listProgress(orderId: string) {
    const entries = await listRecords<Schemas['ErpProgressEntry']>('/erp/progress');
    return entries.filter((entry) => entry.orderId === orderId);
  }

  async function listTimeEntries(user: TestUser) {
    const entries = await erp.get<Schemas['ErpTimeEntry'][]>('/erp/time-entries');
    return entries.filter((entry) => entry.personnelNumber === user.personnelNumber);
  }

  function uploadDocument(order: { id: string }, fileName: string, content: Uint8Array | string) {
    return erp.post<Schemas['Document']>(
      `/erp/orders/${order.id}/documents`,
      createFileForm(fileName, content),
    );
  }

  return {
    ...erp,
    team,
    createUser,
    updateUser,
    createMachine,
    deactivateMachines,
    createOrder,
    updateOrder,
    getOrder,
    listProgress,
    listTimeEntries,
    uploadDocument,
    /** Returns an app API client, to arrange data as that user. */
    signInAs: (user: TestUser) => signIn(apiUrl, user),
  };
}
