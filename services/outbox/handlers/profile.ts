import type { OutboxHandlers } from '@/services/outbox/handler';
import { getCurrentUserQuery } from '@/services/queries/accounts';
import type { CurrentUser } from '@/types/models';
import type { ProfilePayloads } from '@/types/outbox/profile';

export const profileHandlers: OutboxHandlers<keyof ProfilePayloads> = {
  'profile.update': {
    getQueue: () => 'profile',
    async send({ id, payload }, context) {
      const user = await context.api.patch<CurrentUser>('/me', { mutationId: id, ...payload });
      const { queryKey } = getCurrentUserQuery(context);
      await context.cache.write(queryKey, () => user);
      // The version does not change if another device reverts the edit before the next pull.
      await context.cache.invalidate({ queryKey });
    },
  },
};
