import type { KeyValueStorage } from '@/types/adapters/core';

import { createMutex } from './concurrency';
import { guardStorageWrite } from './errors';
import { readByPrefix } from './storage';

interface StoredDraft {
  /** The id that the record gets if the form creates one. */
  recordId: string;
  value: unknown;
}

/** Unsaved form input of one user, which survives the app being killed. */
export interface Drafts {
  get<Value>(key: string): Value | undefined;
  set(key: string, draft: StoredDraft): Promise<void>;
  remove(key: string): Promise<void>;
  /**
   * Removes the drafts of records that are already in the outbox. The app was killed while saving
   * them, and saving them again would double them.
   */
  removeSaved(queuedRecordIds: string[]): Promise<void>;
}

export async function openDrafts(storage: KeyValueStorage, userId: string): Promise<Drafts> {
  const prefix = `draft:${userId}:`;
  const drafts = await readByPrefix<StoredDraft>(storage, prefix);
  const runExclusive = createMutex();

  function remove(key: string): Promise<void> {
    delete drafts[key];
    return runExclusive(() => storage.removeItem(prefix + key));
  }

  return {
    remove,
    get: <Value>(key: string) => drafts[key]?.value as Value | undefined,
    set(key, draft) {
      drafts[key] = draft;
      const json = JSON.stringify(draft);
      return runExclusive(() => guardStorageWrite(storage.setItem(prefix + key, json)));
    },
    async removeSaved(queuedRecordIds) {
      for (const [key, { recordId }] of Object.entries(drafts)) {
        if (queuedRecordIds.includes(recordId)) await remove(key);
      }
    },
  };
}
