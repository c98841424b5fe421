import { useQuery } from '@tanstack/react-query';

import { getDocumentsQuery, getOrderMapQuery } from '@/services/queries/orderFiles';
import { getOrderListQuery } from '@/services/queries/orderList';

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

/** The meeting points of the user's unfinished orders. */
export function useMeetingPoints() {
  const { data } = useQuery(getOrderListQuery(useUserServices()));
  const orders = data?.orders.filter((order) => order.status !== 'done') ?? [];
  return orders.flatMap((order) => order.meetingPoint ?? []);
}
