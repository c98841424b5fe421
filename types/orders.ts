import type { Order, Schemas } from './models';
import type { Photo } from './photos';

export type OrderStatus = Order['status'];
export type ProgressEntry = Schemas['ProgressEntry'];

/** The fields that a lead enters. */
export type OrderFields = Pick<
  Order,
  | 'title'
  | 'client'
  | 'description'
  | 'locationName'
  | 'species'
  | 'plannedVolumeM3'
  | 'plannedAreaHa'
  | 'dueDate'
  | 'meetingPoint'
  | 'assigneeIds'
>;

export type OrderChanges = Partial<OrderFields & Pick<Order, 'status' | 'progressPct'>>;

/** Absent on a record that the server has confirmed. */
export interface UnsentState {
  syncState?: 'local' | 'failed';
}

/** An order with its unsent changes applied. `number` is empty until the server assigns one. */
export interface LocalOrder extends Order, UnsentState {
  /** The order is open on the server until a time entry in the outbox arrives. */
  isStartedByUnsentTime?: boolean;
}

/** A progress entry with its unsent changes applied. */
export interface LocalProgressEntry extends Omit<ProgressEntry, 'photoUrls'>, UnsentState {
  photos: Photo[];
}
