import type { UserContext } from '@/services/context';
import type { OutboxItem, OutboxKind, OutboxPayloads } from '@/types/outbox';

/** What the outbox needs to know about one kind of item. */
export interface OutboxHandler<Kind extends OutboxKind> {
  /** Names the FIFO queue: `time`, `profile`, `order:<id>` or `conversation:<id>`. */
  getQueue(payload: OutboxPayloads[Kind]): string;
  /** The ids of the records that this item creates. */
  getCreatedIds?(payload: OutboxPayloads[Kind]): string[];
  /** The ids of the records that must exist first. The item waits for their creation. */
  getRequiredIds?(payload: OutboxPayloads[Kind]): string[];
  /** The photos to upload, which are removed together with the item. */
  getFilePaths?(payload: OutboxPayloads[Kind]): string[];
  /**
   * Sends the item and writes the response to the cache; the item is removed afterwards. It can run
   * again after a failure or a restart at any point, so each step must be idempotent.
   */
  send(item: OutboxItem<Kind>, context: UserContext): Promise<void>;
}

export type OutboxHandlers<Kind extends OutboxKind = OutboxKind> = {
  [K in Kind]: OutboxHandler<K>;
};
