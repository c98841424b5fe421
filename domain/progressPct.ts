import { sumQuantities, toFixedPoint } from '@/domain/quantity';
import type { Order } from '@/types/models';
import type { ProgressEntry } from '@/types/orders';

type OrderQuantities = Pick<
  Order,
  'plannedVolumeM3' | 'plannedAreaHa' | 'doneVolumeM3' | 'doneAreaHa'
>;

export type ProgressMeasure = { unit: 'm3' | 'ha'; done: number; planned: number };

/** The quantity that determines `progressPct`, or null when it is manual. A plan of 0 is no plan. */
export function getProgressMeasure(order: OrderQuantities): ProgressMeasure | null {
  if (order.plannedVolumeM3) {
    return { unit: 'm3', done: order.doneVolumeM3, planned: order.plannedVolumeM3 };
  }
  if (order.plannedAreaHa) {
    return { unit: 'ha', done: order.doneAreaHa, planned: order.plannedAreaHa };
  }
  return null;
}

/** Rounds half up on integers, because `29 / 200 * 100` is 14.499… in floating point. */
export function computeProgressPct(order: OrderQuantities): number | null {
  const measure = getProgressMeasure(order);
  if (!measure) return null;
  const done = toFixedPoint(measure.done);
  const planned = toFixedPoint(measure.planned);
  return Math.min(100, Math.floor((200 * done + planned) / (2 * planned)));
}

export function applyComputedPct<T extends OrderQuantities & Pick<Order, 'progressPct'>>(
  order: T,
): T {
  return { ...order, progressPct: computeProgressPct(order) ?? order.progressPct };
}

/** Sets the done quantities and `progressPct` of `order` from all of its progress entries. */
export function applyProgressTotals<T extends Order>(
  order: T,
  entries: readonly Pick<ProgressEntry, 'volumeM3' | 'areaHa' | 'voidedAt'>[],
): T {
  const countedEntries = entries.filter((entry) => entry.voidedAt === null);
  return applyComputedPct({
    ...order,
    doneVolumeM3: sumQuantities(countedEntries.map((entry) => entry.volumeM3)),
    doneAreaHa: sumQuantities(countedEntries.map((entry) => entry.areaHa)),
  });
}

export function addDoneQuantities<T extends Order>(
  order: T,
  { volumeM3, areaHa }: Pick<ProgressEntry, 'volumeM3' | 'areaHa'>,
): T {
  return applyComputedPct({
    ...order,
    doneVolumeM3: sumQuantities([order.doneVolumeM3, volumeM3]),
    doneAreaHa: sumQuantities([order.doneAreaHa, areaHa]),
  });
}
