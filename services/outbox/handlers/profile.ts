import type { OutboxHandlers } from '@/services/outbox/handler';
import { getCurrentUserQuery } from '@/services/queries/accounts';
import type { CurrentUser } from '@/types/models';
import type { ProfilePayloads } from '@/types/outbox/profile';

export const profileHandlers: OutboxHandlers<keyof ProfilePayloads> = {
  'profile.update': {
    getQueue: () => 'profile',
    async send({ id, payload }, context) {
      const user = await context.api.patch<CurrentUser>('/me', { mutationId: id, ...payload });
      await context.cache.write(getCurrentUserQuery(context).queryKey, () => user);
    },
  },
};
