import type { OutboxHandlers } from '@/services/outbox/handler';
import type { ChatPayloads } from '@/types/outbox/chat';

export const chatHandlers: OutboxHandlers<keyof ChatPayloads> = {};
