/** Maps each kind of outbox item to its payload. */
export interface ChatPayloads {}
