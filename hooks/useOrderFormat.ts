import { useTranslation } from 'react-i18next';

import { getDaysBetween, type LocalDate } from '@/domain/calendar';
import { isOverdue } from '@/domain/orders';
import type { ProgressMeasure } from '@/domain/progressPct';
import type { Order } from '@/types/models';

import { useFormat } from './useFormat';

export const UNIT_SYMBOLS = { m3: 'm³', ha: 'ha' } as const;

export function useOrderFormat() {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();

  /** `2027-014`, or `Number pending` for an order that the server has not numbered yet. */
  function formatOrderNumber({ number }: Pick<Order, 'number'>): string {
    return number || t('orders.numberPending');
  }

  /** `45.5 m³` */
  function formatQuantity(quantity: number, unit: ProgressMeasure['unit']): string {
    return `${formatNumber(quantity, 4)}\u00a0${UNIT_SYMBOLS[unit]}`;
  }

  /** `Due 15 Jan`, `Due today` or `2 days overdue` */
  function formatDueDate(order: Pick<Order, 'dueDate' | 'status'>, today: LocalDate): string {
    const overdueDays = getDaysBetween(order.dueDate, today);
    if (isOverdue(order, today)) return t('orders.overdue', { count: overdueDays });
    if (overdueDays === 0) return t('orders.dueToday');
    return t('orders.dueOn', { date: formatDate(order.dueDate, 'short') });
  }

  return { formatOrderNumber, formatQuantity, formatDueDate };
}
