import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { countOtherUsersItems } from '@/services/outbox/outbox';

import { useServices } from './useServices';

export function useSession() {
  const { session } = useServices();
  const { user, endReason } = useStore(session.store);
  return { isSignedIn: user !== null, endReason, signIn: session.signIn, signOut: session.signOut };
}

/** The number of unsent items that users who are not signed in have left on this phone. */
export function useOtherUsersItemCount(): number {
  const { session, storage } = useServices();
  const userId = useStore(session.store, (state) => state.user?.userId ?? null);
  const [itemCount, setItemCount] = useState(0);

  useEffect(() => {
    void countOtherUsersItems(storage, userId).then(setItemCount);
  }, [storage, userId]);

  return itemCount;
}
