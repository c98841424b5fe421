import type { OrderStatus } from '@/types/orders';

export const ORDER_STATUSES: readonly OrderStatus[] = ['open', 'in_progress', 'paused', 'done'];

// Text limits count Unicode code points and equal the server's.
export const MAX_ORDER_NAME_LENGTH = 200;
export const MAX_ORDER_DESCRIPTION_LENGTH = 4000;
export const MAX_PROGRESS_NOTE_LENGTH = 2000;
export const MAX_VOID_REASON_LENGTH = 500;

export const MAX_QUANTITY = 1_000_000;
export const MAX_PROGRESS_PHOTO_COUNT = 10;
