import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices, UserServicesContext } from '@/hooks/useServices';

type Props = { children: ReactNode };

const signedOutQueryClient = new QueryClient({
  defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } },
});

/** Restores the stored session behind the splash screen, then provides the user's services. */
export default function SessionProvider({ children }: Props) {
  const { session, device } = useServices();
  const { isRestored, user } = useStore(session.store);
  const [restoreError, setRestoreError] = useState<unknown>();

  useEffect(() => {
    session.restore().catch(setRestoreError).finally(device.hideSplashScreen);
  }, [session, device]);

  if (restoreError) throw restoreError;
  if (!isRestored) return null;

  // The key unmounts every screen when the user changes, so no state passes to the next one.
  return (
    <UserServicesContext key={user?.userId} value={user}>
      <QueryClientProvider client={user?.cache.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </UserServicesContext>
  );
}
