import { useQuery } from '@tanstack/react-query';

import { getBounds } from '@/domain/geometry';
import { getDocumentsQuery, getOrderMapQuery } from '@/services/queries/orderFiles';
import { getOrderListQuery, type OrderList } from '@/services/queries/orderList';
import type { Bounds } from '@/types/geometry';

import { useUserServices } from './useServices';

/** False for an order that was created on this phone and has not been sent yet. */
function useIsOrderOnServer(orderId: string): boolean {
  const { data } = useQuery({
    ...getOrderListQuery(useUserServices()),
    select: ({ orders }) => orders.some((order) => order.id === orderId),
  });
  return data ?? false;
}

export function useDocuments(orderId: string) {
  const enabled = useIsOrderOnServer(orderId);
  const query = useQuery({ ...getDocumentsQuery(useUserServices(), orderId), enabled });
  return { query, documents: enabled ? query.data : [] };
}

/** The order's tile list and rescue points; undefined until they have been loaded once. */
export function useOrderMap(orderId: string) {
  const enabled = useIsOrderOnServer(orderId);
  return useQuery({ ...getOrderMapQuery(useUserServices(), orderId), enabled }).data;
}

function selectDistrictBounds({ orders }: OrderList): Bounds | null {
  const unfinishedOrders = orders.filter((order) => order.status !== 'done');
  return getBounds(unfinishedOrders.flatMap((order) => order.meetingPoint ?? []));
}

/** The box around the meeting points of the user's unfinished orders. */
export function useDistrictBounds(): Bounds | null {
  const query = getOrderListQuery(useUserServices());
  return useQuery({ ...query, select: selectDistrictBounds }).data ?? null;
}
