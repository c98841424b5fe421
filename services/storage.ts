import type { KeyValueStorage } from '@/types/adapters/core';

/** Returns the parsed values of all keys that start with `prefix`, by the rest of the key. */
export async function readByPrefix<Value>(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Record<string, Value>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const pairs = await storage.multiGet(keys);
  return Object.fromEntries(
    pairs.flatMap(([key, json]) => (json ? [[key.slice(prefix.length), JSON.parse(json)]] : [])),
  );
}

export interface UserDirectories {
  /** Copies of the server's data. Sign-out removes it. */
  cache: string;
  /** Photos of drafts and outbox items. Sign-out keeps it. */
  unsent: string;
}

export function getUserDirectories(userId: string): UserDirectories {
  return { cache: `users/${userId}/cache`, unsent: `users/${userId}/unsent` };
}
