import { requestPasswordChange, requestPasswordReset } from '@/services/api/auth';
import type { Schemas } from '@/types/models';
import type { ProfileChanges } from '@/types/outbox/profile';

import { useServices, useUserServices } from './useServices';

/** Online only. */
export function useRequestPasswordReset() {
  const { http } = useServices();
  return (email: string) => requestPasswordReset(http, email);
}

/** Online only. */
export function useChangePassword() {
  const { api } = useUserServices();
  return (passwords: Schemas['PasswordChange']) => requestPasswordChange(api, passwords);
}

/** The returned function queues `changes`, in place of the item `refusedItemId` if it is given. */
export function useUpdateProfile() {
  const { outbox } = useUserServices();
  return (changes: ProfileChanges, refusedItemId?: string) =>
    refusedItemId
      ? outbox.replace(refusedItemId, 'profile.update', changes)
      : outbox.enqueue('profile.update', changes);
}
