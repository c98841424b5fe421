import type { Adapters } from '@/types/adapters';

import type { ApiClient } from './api/client';
import type { Cache } from './cache/cache';
import type { Connectivity } from './connectivity';
import type { Outbox } from './outbox/outbox';
import type { Realtime } from './realtime/realtime';
import type { UserDirectories } from './storage';

/** What queries, outbox handlers and pulls work with. All of it belongs to one signed-in user. */
export interface UserContext {
  userId: string;
  directories: UserDirectories;
  files: Adapters['files'];
  api: ApiClient;
  cache: Cache;
  outbox: Outbox;
  realtime: Realtime;
  connectivity: Connectivity;
  /** Aborted at sign-out. */
  signal: AbortSignal;
}
