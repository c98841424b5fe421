import { createUploadedPhoto } from '@/domain/photos';
import type { CurrentUser } from '@/types/models';
import type { LocalProgressEntry, ProgressEntry, UnsentState } from '@/types/orders';
import type { OutboxItem } from '@/types/outbox';

export const PROGRESS_ITEM_KINDS = ['progress.create', 'progress.void'] as const;

export type ProgressItem = OutboxItem<(typeof PROGRESS_ITEM_KINDS)[number]>;
export type Author = Pick<CurrentUser, 'id' | 'displayName'>;

/** The state of `record` once `item` is applied to it. One failed item makes the record failed. */
export function getRecordSyncState(
  item: OutboxItem,
  record?: UnsentState,
): UnsentState['syncState'] {
  return item.state === 'waiting' && record?.syncState !== 'failed' ? 'local' : 'failed';
}

function toLocalEntry({ photoUrls, ...entry }: ProgressEntry): LocalProgressEntry {
  return { ...entry, photos: photoUrls.map(createUploadedPhoto) };
}

function createPendingEntry(
  item: OutboxItem<'progress.create'>,
  author: Author,
): LocalProgressEntry {
  const { orderId, entry, photos } = item.payload;
  return {
    ...entry,
    orderId,
    photos,
    userId: author.id,
    userName: author.displayName,
    voidedAt: null,
    voidReason: null,
    syncState: getRecordSyncState(item),
  };
}

/**
 * Applies one order's unsent `items` to its cached `entries`, newest first. Entries match by id,
 * so one that the server stored without confirming it appears once.
 */
export function applyPendingProgress(
  entries: readonly ProgressEntry[],
  items: readonly ProgressItem[],
  author: Author,
): LocalProgressEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, toLocalEntry(entry)]));

  for (const item of items) {
    if (item.kind === 'progress.create') {
      entriesById.set(item.payload.entry.id, createPendingEntry(item, author));
      continue;
    }
    const entry = entriesById.get(item.payload.entryId);
    if (!entry) continue;
    entriesById.set(entry.id, {
      ...entry,
      voidedAt: item.createdAt,
      voidReason: item.payload.reason,
      syncState: getRecordSyncState(item, entry),
    });
  }

  return [...entriesById.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
