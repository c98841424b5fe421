import { isDeepStrictEqual } from 'node:util';

import type { QueryKey } from '@tanstack/react-query';

import { createApiClient, type Schemas } from '@/scripts/lib/apiClient';
import type { UserContext } from '@/services/context';

import type { Company } from '../company';

/** The screens sort lists themselves, so the cache's order does not matter. */
function sortRecords(data: unknown): unknown {
  return Array.isArray(data) ? data.toSorted((a, b) => a.id.localeCompare(b.id)) : data;
}

/** Compares everything that `user` needs offline with what the server answers now. */
export async function findDisagreements(company: Company, user: UserContext): Promise<string[]> {
  const { queryClient } = user.cache;
  const api = createApiClient(company.server.apiUrls[0], user.api.getAccessToken());
  const disagreements: string[] = [];

  function compareData(name: string, cached: unknown, stored: unknown): void {
    if (isDeepStrictEqual(sortRecords(cached), sortRecords(stored))) return;
    const [cachedJson, storedJson] = [cached, stored].map((data) =>
      JSON.stringify(sortRecords(data)),
    );
    disagreements.push(`${name} differs\n  cache:  ${cachedJson}\n  server: ${storedJson}`);
  }

  async function compareQuery(queryKey: QueryKey, path: string): Promise<void> {
    compareData(path, queryClient.getQueryData(queryKey), await api.get(path));
  }

  const { orders } = await api.get<Schemas['OrderDelta']>('/orders');
  compareData(
    '/orders',
    queryClient.getQueryData<Schemas['OrderDelta']>(['orders'])?.orders,
    orders,
  );
  for (const name of ['me', 'colleagues', 'machines', 'conversations']) {
    await compareQuery([name], `/${name}`);
  }
  for (const name of ['running', 'returned']) {
    await compareQuery(['timeEntries', name], `/time-entries/${name}`);
  }
  for (const week of company.weeks) {
    await compareQuery(['timeEntries', 'week', week], `/time-entries?week=${week}`);
  }

  // The progress and chat of a done order load on first use.
  const doneIds = new Set(orders.filter(({ status }) => status === 'done').map(({ id }) => id));
  for (const { id } of orders.filter((order) => !doneIds.has(order.id))) {
    await compareQuery(['order', id, 'progress'], `/orders/${id}/progress`);
  }
  for (const { id, lastMessage } of await api.get<Schemas['Conversation'][]>('/conversations')) {
    if (!lastMessage || doneIds.has(id)) continue;
    await compareQuery(['messages', id], `/conversations/${id}/messages`);
  }
  return disagreements;
}
