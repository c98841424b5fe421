import { queryOptions } from '@tanstack/react-query';

import type { UserContext } from '@/services/context';
import type { Schemas } from '@/types/models';

import { ORDER_KEY_PREFIX } from './orderList';

type OrderMap = Schemas['OrderMap'];

/** The name of the resource in `/sync/versions`, so a tile or rescue point import invalidates it. */
const MAPS_KEY = 'maps';

export function getDocumentsQuery({ api }: UserContext, orderId: string) {
  return queryOptions({
    queryKey: [ORDER_KEY_PREFIX, orderId, 'documents'],
    queryFn: () => api.get<Schemas['Document'][]>(`/orders/${orderId}/documents`),
  });
}

export function getOrderMapQuery({ api }: UserContext, orderId: string) {
  return queryOptions({
    queryKey: [ORDER_KEY_PREFIX, orderId, MAPS_KEY],
    queryFn: () => api.get<OrderMap>(`/orders/${orderId}/map`),
  });
}

/** Returns any order's current map that has tiles. It tells which tile set the server has. */
export function findMapWithTiles({ cache }: UserContext): OrderMap | undefined {
  return cache.queryClient
    .getQueriesData<OrderMap>({
      queryKey: [ORDER_KEY_PREFIX],
      predicate: ({ queryKey, state }) => queryKey[2] === MAPS_KEY && !state.isInvalidated,
    })
    .map(([, orderMap]) => orderMap)
    .find((orderMap) => orderMap?.tiles.length);
}
