import type { OutboxHandlers } from '@/services/outbox/handler';
import type { TimePayloads } from '@/types/outbox/time';

export const timeHandlers: OutboxHandlers<keyof TimePayloads> = {};
