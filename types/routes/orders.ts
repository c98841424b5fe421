import type { OrderReference } from '../outbox/orders';
import type { Photo } from '../photos';

export type OrderTab = 'overview' | 'documents' | 'map' | 'progress';

export type OrderRoutes = {
  /** `savedAt` is set by a form that leads here after saving, in ms since the epoch. */
  OrderDetail: { orderId: string; tab?: OrderTab; savedAt?: number };
  NewOrder: undefined;
  EditOrder: { orderId: string };
  /** With `refusedItemId`, the form repairs that outbox item. */
  AddProgress: OrderReference & { refusedItemId?: string };
  PhotoViewer: { photos: Photo[]; orderId: string | null; initialIndex: number };
};
