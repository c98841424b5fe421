import { applyTimeChanges } from '@/domain/timeChanges';
import { getItemTraits } from '@/services/outbox/handlers';
import type { KeyValueStorage } from '@/types/adapters/core';
import type { TimeEntry } from '@/types/models';
import type { OutboxItem } from '@/types/outbox';
import type { TimeChange } from '@/types/outbox/time';

export interface LedgerRecord {
  phoneName: string;
  /** The item as it was last stored. */
  item: OutboxItem;
  /** The records that any version of the item creates. A repair can replace them. */
  createdIds: Set<string>;
  isRemoved: boolean;
  /** True once the user has asked to remove it, by discarding or repairing an item. */
  isDiscarded: boolean;
}

export interface ExpectedEntry {
  phoneName: string;
  /** Undefined after a deletion. */
  entry: TimeEntry | undefined;
  ownerId: string;
}

export function getChangedEntryIds(change: TimeChange): string[] {
  if (change.action === 'submit') return change.entryIds;
  if (change.action !== 'split') return [change.entry.id];
  return [change.entry.id, change.machineEntry.id, change.trailingEntryId];
}

/** Records each outbox item that reaches a phone's storage, independently of the app's memory. */
export class Ledger {
  readonly records = new Map<string, LedgerRecord>();
  /** Each time entry after its changes, applied once and in order. Omits the contested ones. */
  readonly expectedEntries = new Map<string, ExpectedEntry>();
  /** The entries that two phones changed or whose change failed: they have no single outcome. */
  readonly contestedEntryIds = new Set<string>();
  /** The outcome of a split depends on the entry that it divides. */
  private readonly splitsByEntryId = new Map<string, TimeChange[]>();

  observeStorage(phoneName: string, storage: KeyValueStorage): KeyValueStorage {
    return {
      ...storage,
      setItem: (key, json) => {
        if (key.startsWith('outbox:')) this.recordItem(phoneName, key, JSON.parse(json));
        return storage.setItem(key, json);
      },
      removeItem: (key) => {
        const record = this.records.get(key);
        if (record) record.isRemoved = true;
        return storage.removeItem(key);
      },
    };
  }

  markDiscarded(itemIds: string[]): void {
    for (const record of this.records.values()) {
      if (!itemIds.includes(record.item.id)) continue;
      record.isDiscarded = true;
      if (record.item.kind === 'time.change') this.markContested(record.item.payload);
    }
  }

  private recordItem(phoneName: string, key: string, item: OutboxItem): void {
    const previous = this.records.get(key);
    this.records.set(key, {
      phoneName,
      item,
      createdIds: new Set([...(previous?.createdIds ?? []), ...getItemTraits(item).createdIds]),
      isRemoved: false,
      isDiscarded: previous?.isDiscarded ?? false,
    });
    if (item.kind !== 'time.change' || item.payload.action === 'submit') return;
    if (item.state === 'refused' || item.state === 'notice') this.markContested(item.payload);
    else if (!previous) this.applyChange(phoneName, item.ownerId, item.payload);
  }

  private applyChange(phoneName: string, ownerId: string, change: TimeChange): void {
    const ids = getChangedEntryIds(change);
    const expectations = ids.flatMap((id) => this.expectedEntries.get(id) ?? []);
    const isContested =
      ids.some((id) => this.contestedEntryIds.has(id)) ||
      expectations.some((expectation) => expectation.phoneName !== phoneName);
    if (isContested) return this.markContested(change);

    if (change.action === 'split') {
      const { id } = change.entry;
      this.splitsByEntryId.set(id, [...(this.splitsByEntryId.get(id) ?? []), change]);
    }
    const entries = applyTimeChanges(
      expectations.flatMap(({ entry }) => entry ?? []),
      [{ itemId: '', change, isRefused: false }],
    );
    for (const id of ids) {
      const entry = entries.find((candidate) => candidate.id === id);
      this.expectedEntries.set(id, { phoneName, ownerId, entry });
    }
  }

  private markContested(change: TimeChange): void {
    if (change.action === 'submit') return;
    for (const id of getChangedEntryIds(change)) {
      if (this.contestedEntryIds.has(id)) continue;
      this.contestedEntryIds.add(id);
      this.expectedEntries.delete(id);
      this.splitsByEntryId.get(id)?.forEach((split) => this.markContested(split));
    }
  }
}
