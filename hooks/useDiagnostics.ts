import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { measureServerHealth } from '@/services/api/health';

import { useServices, useUserServices } from './useServices';

/** The connection's state. The server is checked on mount and when the network changes. */
export function useDiagnostics() {
  const { http } = useServices();
  const connectivity = useStore(useUserServices().connectivity);
  // A mutation, because every query is persisted and this result is valid only now.
  const { mutate, data, error } = useMutation({ mutationFn: () => measureServerHealth(http) });

  useEffect(() => mutate(), [mutate, connectivity.hasNetwork]);

  return {
    ...connectivity,
    serverUrl: http.defaults.baseURL,
    health: data,
    healthError: error,
    checkServer: () => mutate(),
  };
}
