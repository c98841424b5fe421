import { createStore, type StoreApi } from 'zustand/vanilla';

import { createMutex } from '@/services/concurrency';
import { guardStorageWrite } from '@/services/errors';
import { readByPrefix } from '@/services/storage';
import type { Adapters } from '@/types/adapters';
import type { OutboxItem, OutboxKind, OutboxPayloads } from '@/types/outbox';

import { getItemTraits } from './handlers';
import { findDependentItems, findQueueHeads, isUnsent } from './queues';

const KEY_PREFIX = 'outbox:';

/** One user's writes on their way to the server. Each change is stored before the store shows it. */
export interface Outbox {
  /** `items` is ordered oldest first. */
  store: StoreApi<{ items: OutboxItem[] }>;
  /** The items that can be sent now, oldest first. Only these can have an attempt without result. */
  listQueueHeads(): OutboxItem[];
  enqueue<Kind extends OutboxKind>(kind: Kind, payload: OutboxPayloads[Kind]): Promise<void>;
  /** Replaces the content of a refused item, which keeps its position and is sent again. */
  replace<Kind extends OutboxKind>(
    itemId: string,
    kind: Kind,
    payload: OutboxPayloads[Kind],
  ): Promise<void>;
  retry(itemId: string): Promise<void>;
  /** Removes a refused item together with the items that depend on it, or dismisses a notice. */
  discard(itemId: string): Promise<void>;
  /** Stores each item for which `update` returns a new object. For handlers and the processor. */
  updateItems(update: (item: OutboxItem) => OutboxItem): Promise<void>;
  /** Removes an item and its files. For the processor, once the server has confirmed it. */
  remove(itemId: string): Promise<void>;
}

interface Dependencies extends Pick<Adapters, 'storage' | 'files' | 'device'> {
  ownerId: string;
  /** Called when a change made an item ready to send. */
  onItemReady(kind: OutboxKind): void;
}

/** Counts the unsent items on this phone that belong to anyone but `currentUserId`. */
export async function countOtherUsersItems(
  storage: Adapters['storage'],
  currentUserId: string | null,
): Promise<number> {
  const items = Object.values(await readByPrefix<OutboxItem>(storage, KEY_PREFIX));
  return items.filter((item) => item.ownerId !== currentUserId && isUnsent(item)).length;
}

export async function openOutbox(dependencies: Dependencies): Promise<Outbox> {
  const { storage, files, device, ownerId, onItemReady } = dependencies;
  const ownerPrefix = `${KEY_PREFIX}${ownerId}:`;
  const storedItems = Object.values(await readByPrefix<OutboxItem>(storage, ownerPrefix));
  storedItems.sort((a, b) => a.sequenceNumber - b.sequenceNumber);
  const store = createStore(() => ({ items: storedItems }));
  const runExclusive = createMutex();

  const getItems = () => store.getState().items;
  const findItem = (itemId: string) => getItems().find((item) => item.id === itemId);

  async function saveItem(item: OutboxItem): Promise<void> {
    await guardStorageWrite(storage.setItem(ownerPrefix + item.id, JSON.stringify(item)));
    const items = findItem(item.id)
      ? getItems().map((other) => (other.id === item.id ? item : other))
      : [...getItems(), item];
    store.setState({ items });
  }

  async function removeItem(item: OutboxItem): Promise<void> {
    await storage.removeItem(ownerPrefix + item.id);
    store.setState({ items: getItems().filter((other) => other.id !== item.id) });
    await Promise.all(getItemTraits(item).filePaths.map((path) => files.remove(path)));
  }

  return {
    store,

    listQueueHeads: () => findQueueHeads(getItems()),

    enqueue: (kind, payload) =>
      runExclusive(async () => {
        await saveItem({
          id: device.createUuid(),
          ownerId,
          formatVersion: 1,
          sequenceNumber: (getItems().at(-1)?.sequenceNumber ?? 0) + 1,
          createdAt: new Date().toISOString(),
          kind,
          payload,
          state: 'waiting',
          errorCode: null,
        } as OutboxItem);
        onItemReady(kind);
      }),

    replace: (itemId, kind, payload) =>
      runExclusive(async () => {
        const item = findItem(itemId);
        if (item?.state !== 'refused') throw new Error(`Outbox item ${itemId} is not refused`);
        await saveItem({ ...item, kind, payload, state: 'waiting', errorCode: null } as OutboxItem);
        onItemReady(kind);
      }),

    retry: (itemId) =>
      runExclusive(async () => {
        const item = findItem(itemId);
        if (!item || !isUnsent(item)) return;
        await saveItem({ ...item, state: 'waiting', errorCode: null });
        onItemReady(item.kind);
      }),

    discard: (itemId) =>
      runExclusive(async () => {
        const item = findItem(itemId);
        // The server may have stored an item in any other state.
        if (item?.state !== 'refused' && item?.state !== 'notice') return;
        // Newest first, so that a restart in between leaves no item without its prerequisite.
        for (const discardedItem of [item, ...findDependentItems(getItems(), item)].reverse()) {
          await removeItem(discardedItem);
        }
        onItemReady(item.kind);
      }),

    updateItems: (update) =>
      runExclusive(async () => {
        for (const item of getItems()) {
          const updatedItem = update(item);
          if (updatedItem !== item) await saveItem(updatedItem);
        }
      }),

    remove: (itemId) =>
      runExclusive(async () => {
        const item = findItem(itemId);
        if (item) await removeItem(item);
      }),
  };
}
