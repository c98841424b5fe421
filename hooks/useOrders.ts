import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { sortOrders } from '@/domain/orders';
import { applyPendingWork, ORDER_ITEM_KINDS, type PendingWork } from '@/domain/pendingOrders';
import { PROGRESS_ITEM_KINDS } from '@/domain/pendingProgress';
import { getOrderListQuery } from '@/services/queries/orderList';
import { getProgressQuery } from '@/services/queries/progress';
import type { ProgressEntry } from '@/types/orders';

import { useCurrentUser } from './useCurrentUser';
import { useUnsentItems } from './useOutbox';
import { useUserServices } from './useServices';
import { useOrderIdsWithPendingTime } from './useTimeEntries';

function selectData(results: UseQueryResult<ProgressEntry[]>[]) {
  return results.map((result) => result.data);
}

function usePendingWork(): PendingWork {
  const context = useUserServices();
  const author = useCurrentUser();
  const orderItems = useUnsentItems(ORDER_ITEM_KINDS);
  const progressItems = useUnsentItems(PROGRESS_ITEM_KINDS);
  const orderIdsWithTime = useOrderIdsWithPendingTime();

  const orderIds = useMemo(
    () => [...new Set(progressItems.map((item) => item.payload.orderId))],
    [progressItems],
  );
  const cachedProgress = useQueries({
    queries: orderIds.map((orderId) => ({ ...getProgressQuery(context, orderId), enabled: false })),
    combine: selectData,
  });

  return useMemo(() => {
    const progressByOrderId = Object.fromEntries(
      orderIds.map((orderId, index) => [orderId, cachedProgress[index]]),
    );
    return { author, orderItems, progressItems, progressByOrderId, orderIdsWithTime };
  }, [author, cachedProgress, orderIds, orderIdsWithTime, orderItems, progressItems]);
}

/** The user's orders with unsent work applied, sorted. `orders` is undefined until there are data. */
export function useOrders() {
  const query = useQuery(getOrderListQuery(useUserServices()));
  const cachedOrders = query.data?.orders;
  const work = usePendingWork();

  const orders = useMemo(() => {
    const localOrders = sortOrders(applyPendingWork(cachedOrders ?? [], work));
    return cachedOrders || localOrders.length > 0 ? localOrders : undefined;
  }, [cachedOrders, work]);
  return { orders, query };
}

/** `order` is undefined while the list is not loaded, and when the user is no longer assigned. */
export function useOrder(orderId: string | null | undefined) {
  const query = useQuery(getOrderListQuery(useUserServices()));
  const cachedOrder = query.data?.orders.find(({ id }) => id === orderId);
  const work = usePendingWork();

  const order = useMemo(
    () => applyPendingWork(cachedOrder ? [cachedOrder] : [], work).find(({ id }) => id === orderId),
    [cachedOrder, orderId, work],
  );
  return { order, query };
}
