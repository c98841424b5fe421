import type { OutboxHandlers } from '@/services/outbox/handler';
import type { ProfilePayloads } from '@/types/outbox/profile';

export const profileHandlers: OutboxHandlers<keyof ProfilePayloads> = {};
