// What the screens show: the cache with the unsent items applied, composed as the hooks do it.
import type { Week } from '@/domain/calendar';
import { applyPendingWork, ORDER_ITEM_KINDS } from '@/domain/pendingOrders';
import { applyPendingProgress, PROGRESS_ITEM_KINDS } from '@/domain/pendingProgress';
import {
  applyTimeChanges,
  getBookedOrderId,
  type LocalTimeEntry,
  type PendingTimeChange,
} from '@/domain/timeChanges';
import type { UserContext } from '@/services/context';
import { isUnsent } from '@/services/outbox/queues';
import { getCurrentUserQuery } from '@/services/queries/accounts';
import { getConversationsQuery } from '@/services/queries/chat';
import { getOrderListQuery } from '@/services/queries/orderList';
import { getProgressQuery } from '@/services/queries/progress';
import { pullStateQuery } from '@/services/queries/pullState';
import { getRunningTimerQuery, getWeekEntriesQuery } from '@/services/queries/timeEntries';
import type { Conversation } from '@/types/chat';
import type { CurrentUser, TimeEntry } from '@/types/models';
import type { LocalOrder, LocalProgressEntry } from '@/types/orders';
import type { OutboxItem, OutboxKind } from '@/types/outbox';

function getUnsentItems<Kind extends OutboxKind>(user: UserContext, kinds: readonly Kind[]) {
  const isIncluded = (item: OutboxItem) => isUnsent(item) && kinds.includes(item.kind as Kind);
  return user.outbox.store.getState().items.filter(isIncluded) as OutboxItem<Kind>[];
}

export function hasSynced({ cache }: UserContext): boolean {
  return Boolean(cache.queryClient.getQueryData(pullStateQuery.queryKey)?.lastSyncedAt);
}

export function getProfile(user: UserContext): CurrentUser {
  return user.cache.queryClient.getQueryData(getCurrentUserQuery(user).queryKey)!;
}

export function getPendingTimeChanges(user: UserContext): PendingTimeChange[] {
  return getUnsentItems(user, ['time.change']).map((item) => ({
    itemId: item.id,
    change: item.payload,
    isRefused: item.state === 'refused',
  }));
}

export function getCachedTimeEntries(user: UserContext, weeks: Week[]): TimeEntry[] {
  const { queryClient } = user.cache;
  return [
    queryClient.getQueryData(getRunningTimerQuery(user).queryKey),
    ...weeks.map((week) => queryClient.getQueryData(getWeekEntriesQuery(user, week).queryKey)),
  ].flatMap((data) => data ?? []);
}

export function getTimeEntries(user: UserContext, weeks: Week[]): LocalTimeEntry[] {
  return applyTimeChanges(getCachedTimeEntries(user, weeks), getPendingTimeChanges(user));
}

function getCachedProgress(user: UserContext, orderId: string) {
  return user.cache.queryClient.getQueryData(getProgressQuery(user, orderId).queryKey);
}

export function getOrders(user: UserContext): LocalOrder[] {
  const list = user.cache.queryClient.getQueryData(getOrderListQuery(user).queryKey);
  const progressItems = getUnsentItems(user, PROGRESS_ITEM_KINDS);
  return applyPendingWork(list?.orders ?? [], {
    author: getProfile(user),
    orderItems: getUnsentItems(user, ORDER_ITEM_KINDS),
    progressItems,
    progressByOrderId: Object.fromEntries(
      progressItems.map(({ payload: { orderId } }) => [orderId, getCachedProgress(user, orderId)]),
    ),
    orderIdsWithTime: new Set(
      getPendingTimeChanges(user).flatMap(({ change }) => getBookedOrderId(change) ?? []),
    ),
  });
}

export function getProgress(user: UserContext, orderId: string): LocalProgressEntry[] {
  const items = getUnsentItems(user, PROGRESS_ITEM_KINDS).filter(
    (item) => item.payload.orderId === orderId,
  );
  return applyPendingProgress(getCachedProgress(user, orderId) ?? [], items, getProfile(user));
}

export function getConversations(user: UserContext): Conversation[] {
  return user.cache.queryClient.getQueryData(getConversationsQuery(user).queryKey) ?? [];
}
