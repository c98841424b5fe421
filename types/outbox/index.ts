import type Ionicons from '@expo/vector-icons/Ionicons';

import type { ErrorCode } from '../models';
import type { ChatPayloads } from './chat';
import type { OrderPayloads } from './orders';
import type { ProfilePayloads } from './profile';
import type { TimePayloads } from './time';

/** Kinds and payloads are stored on phones: changing one needs a new format version and a migration. */
export interface OutboxPayloads
  extends TimePayloads, OrderPayloads, ChatPayloads, ProfilePayloads {}

export type OutboxKind = keyof OutboxPayloads;

/**
 * - `waiting`: not sent yet.
 * - `unconfirmed`: an attempt failed and the server may have stored it. It is retried automatically.
 * - `refused`: the server rejected it. It blocks its queue until the user retries, edits or discards it.
 * - `notice`: a conflicting change won. It is kept only to show the values that were not applied.
 */
export type OutboxItemState = 'waiting' | 'unconfirmed' | 'refused' | 'notice';

export type OutboxItem<Kind extends OutboxKind = OutboxKind> = {
  [K in Kind]: {
    /** Also the `mutationId` of the write. */
    id: string;
    ownerId: string;
    formatVersion: 1;
    sequenceNumber: number;
    createdAt: string;
    kind: K;
    payload: OutboxPayloads[K];
    state: OutboxItemState;
    errorCode: ErrorCode | null;
  };
}[Kind];

/** How the Sync screen shows an item. */
export interface ItemDescription {
  icon: keyof typeof Ionicons.glyphMap;
  title: string;
  /** The item's values. A notice shows them as the values that were not applied. */
  detail: string;
  /** Opens the form that repairs the item after a refusal. */
  onEdit?: () => void;
}

export type ItemDescribers<Kind extends OutboxKind = OutboxKind> = {
  [K in Kind]: (item: OutboxItem<K>) => ItemDescription;
};
