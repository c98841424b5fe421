import { useMemo } from 'react';

import { useUserServices } from './useServices';

export interface Draft<Value> {
  /** The input that was stored when the form opened. */
  initialValue: Value | undefined;
  save(value: Value): void;
  clear(): Promise<void>;
}

/** Keeps a form's input under `key` until it is saved or discarded. */
export function useDraft<Value>(key: string): Draft<Value> {
  const { drafts } = useUserServices();
  return useMemo(
    () => ({
      initialValue: drafts.get<Value>(key),
      // The input is still in the form, and saving the form reports full storage.
      save: (value) => void drafts.set(key, value).catch(() => undefined),
      clear: () => drafts.remove(key),
    }),
    [drafts, key],
  );
}
