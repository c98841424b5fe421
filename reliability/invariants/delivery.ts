// Each saved item is on the server exactly once under its author, or is still on the phone.
import { isDeepStrictEqual } from 'node:util';

import type { OutboxItem } from '@/types/outbox';

import type { Company } from '../company';
import { getChangedEntryIds, type LedgerRecord } from './ledger';
import { formatBooking } from './liveChecks';
import { readServerRecords, type Row, type ServerRecords } from './serverRecords';

function isStored(item: OutboxItem, server: ServerRecords): boolean {
  function findOwnRow<Result extends Row>(rows: Map<string, Result>, id: string) {
    const row = rows.get(id);
    return row?.authorId === item.ownerId ? row : undefined;
  }
  const hasMutation = findOwnRow(server.mutations, item.id) !== undefined;

  switch (item.kind) {
    case 'time.change': {
      const change = item.payload;
      if (change.action !== 'create' && change.action !== 'delete') return hasMutation;
      const row = findOwnRow(server.timeEntries, change.entry.id);
      return row !== undefined && (change.action === 'create' || row.deleted);
    }
    case 'order.create':
      return findOwnRow(server.orders, item.payload.orderId) !== undefined;
    case 'progress.create': {
      const { orderId, entry, photos } = item.payload;
      const row = findOwnRow(server.progress, entry.id);
      return isDeepStrictEqual(
        [row?.orderId, row?.note, row?.volumeM3, row?.photoIds],
        [orderId, entry.note, entry.volumeM3, photos.map((photo) => photo.id)],
      );
    }
    case 'progress.void':
      return findOwnRow(server.progress, item.payload.entryId)?.isVoided ?? false;
    case 'chat.send': {
      const row = findOwnRow(server.messages, item.id);
      return row?.text === item.payload.text && row.photoId === (item.payload.photo?.id ?? null);
    }
    case 'chat.read':
      // The app drops the cursor of a conversation that the user has left.
      return true;
    case 'order.update':
    case 'profile.update':
      return hasMutation;
  }
}

function getOutcome({ item, isRemoved, isDiscarded }: LedgerRecord): string {
  if (isRemoved) return isDiscarded ? 'discarded' : 'confirmed';
  return item.state === 'refused' || item.state === 'notice' ? item.state : 'blocked';
}

function* findItemViolations({ ledger }: Company, server: ServerRecords): Generator<string> {
  for (const record of ledger.records.values()) {
    const { item } = record;
    if (getOutcome(record) === 'confirmed' && !isStored(item, server)) {
      yield `Lost: the outbox removed an item that the server lacks: ${JSON.stringify(item)}`;
    }
    // The user would enter these values again.
    const hasFailed = item.state === 'refused' || item.state === 'notice';
    if (hasFailed && server.mutations.has(item.id)) {
      yield `Applied, but shown as failed: ${JSON.stringify(item)}`;
    }
  }
}

function* findUnexpectedRows({ ledger }: Company, server: ServerRecords): Generator<string> {
  const authorIdsById = new Map(
    [...ledger.records.values()].flatMap(({ item, createdIds }) =>
      [item.id, ...createdIds].map((id) => [id, item.ownerId]),
    ),
  );
  for (const table of ['timeEntries', 'orders', 'progress', 'messages', 'mutations'] as const) {
    for (const { id, authorId } of server[table].values()) {
      if (authorIdsById.get(id) !== authorId) {
        yield `Doubled or misattributed: ${table} row ${id} matches no item of user ${authorId}`;
      }
    }
  }
  for (const { id } of server.ordersWithWrongTotal) {
    yield `doneVolumeM3 of order ${id} is not the sum of its progress entries`;
  }
}

function* findTimeViolations({ ledger }: Company, server: ServerRecords): Generator<string> {
  const changes = [...ledger.records.values()].flatMap(({ item, isRemoved }) =>
    item.kind === 'time.change' ? [{ ids: getChangedEntryIds(item.payload), isRemoved }] : [],
  );
  const getChanges = (entryId: string) => changes.filter(({ ids }) => ids.includes(entryId));

  for (const { id, writeCount } of server.timeEntries.values()) {
    const itemCount = getChanges(id).length;
    if (writeCount > itemCount) {
      yield `Doubled: entry ${id} was written ${writeCount} times by ${itemCount} items`;
    }
  }
  for (const [id, { entry }] of ledger.expectedEntries) {
    if (getChanges(id).some((change) => !change.isRemoved)) continue;
    const row = server.timeEntries.get(id);
    const [stored, expected] = [row?.deleted ? undefined : row, entry].map(formatBooking);
    if (stored !== expected) yield `Entry ${id} is stored as "${stored}", expected "${expected}"`;
  }
}

/** Call it when every outbox is drained. */
export async function findDeliveryViolations(company: Company): Promise<string[]> {
  const { ledger, counters } = company;
  const server = await readServerRecords(company);
  for (const record of ledger.records.values()) counters.increment(`item ${getOutcome(record)}`);
  return [findItemViolations, findUnexpectedRows, findTimeViolations].flatMap((findViolations) => [
    ...findViolations(company, server),
  ]);
}
