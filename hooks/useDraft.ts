import { useMemo } from 'react';

import { useServices, useUserServices } from './useServices';

export interface Draft<Value> {
  /** The input that was stored when the form opened. */
  initialValue: Value | undefined;
  /** Give this id to the record that the form creates: a saved draft is then never restored. */
  recordId: string;
  save(value: Value): void;
  clear(): Promise<void>;
}

/** Keeps a form's input under `key` until it is saved or discarded. */
export function useDraft<Value>(key: string): Draft<Value> {
  const { device } = useServices();
  const { drafts } = useUserServices();

  return useMemo(() => {
    const recordId = device.createUuid();
    return {
      initialValue: drafts.get<Value>(key),
      recordId,
      // The input is still in the form, and saving the form reports full storage.
      save: (value) => void drafts.set(key, { recordId, value }).catch(() => undefined),
      clear: () => drafts.remove(key),
    };
  }, [device, drafts, key]);
}
