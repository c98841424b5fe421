import type { OutboxHandlers } from '@/services/outbox/handler';
import type { OrderPayloads } from '@/types/outbox/orders';

export const orderHandlers: OutboxHandlers<keyof OrderPayloads> = {};
