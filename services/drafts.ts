import type { KeyValueStorage } from '@/types/adapters/core';

import { createMutex } from './concurrency';
import { guardStorageWrite } from './errors';
import { readByPrefix } from './storage';

/** Unsaved form input of one user, which survives the app being killed. */
export interface Drafts {
  get<Value>(key: string): Value | undefined;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

export async function openDrafts(storage: KeyValueStorage, userId: string): Promise<Drafts> {
  const prefix = `draft:${userId}:`;
  const values = await readByPrefix<unknown>(storage, prefix);
  const runExclusive = createMutex();

  return {
    get: <Value>(key: string) => values[key] as Value | undefined,
    set(key, value) {
      values[key] = value;
      const json = JSON.stringify(value);
      return runExclusive(() => guardStorageWrite(storage.setItem(prefix + key, json)));
    },
    remove(key) {
      delete values[key];
      return runExclusive(() => storage.removeItem(prefix + key));
    },
  };
}
