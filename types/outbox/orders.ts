import type { OrderChanges, OrderFields, ProgressEntry } from '../orders';
import type { LocalPhoto } from '../photos';

/** Includes the title, so that the Sync screen can name an order that has left the list. */
export interface OrderReference {
  orderId: string;
  orderTitle: string;
}

/** Maps each kind of outbox item to its payload. */
export interface OrderPayloads {
  'order.create': { orderId: string; fields: OrderFields };
  'order.update': OrderReference & { rev: string; changes: OrderChanges };
  'progress.create': OrderReference & {
    entry: Pick<ProgressEntry, 'id' | 'note' | 'volumeM3' | 'areaHa' | 'location' | 'createdAt'>;
    photos: LocalPhoto[];
  };
  'progress.void': OrderReference & { entryId: string; reason: string };
}
