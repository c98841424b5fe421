import { shallow } from 'zustand/vanilla/shallow';

import { createApiClient, type SessionEndReason } from '@/services/api/client';
import { openCache } from '@/services/cache/cache';
import { createConnectivity } from '@/services/connectivity';
import type { UserContext } from '@/services/context';
import { openDrafts, type Drafts } from '@/services/drafts';
import { createOfflineFiles, type OfflineFiles } from '@/services/offlineFiles/offlineFiles';
import { getItemTraits } from '@/services/outbox/handlers';
import { openOutbox } from '@/services/outbox/outbox';
import { getCurrentUserQuery } from '@/services/queries/accounts';
import { subscribeToChatEvents } from '@/services/realtime/chatEvents';
import { createRealtime } from '@/services/realtime/realtime';
import { subscribeToTeamTimeEvents } from '@/services/realtime/teamTimeEvents';
import { getUserDirectories } from '@/services/storage';
import { createSync, type Sync } from '@/services/sync/sync';
import type { SessionAdapters } from '@/types/adapters/core';
import type { Schemas } from '@/types/models';

import type { StoredSession } from './storedSession';

/** The services of the signed-in user. They are created at sign-in and share nothing with others. */
export interface UserServices extends UserContext {
  drafts: Drafts;
  sync: Sync;
  offlineFiles: OfflineFiles;
  /** Stops all network activity. Stored data stays. */
  close(): Promise<void>;
}

interface Listeners {
  onTokensRefreshed(tokens: Schemas['TokenPair']): void;
  onSessionEnd(reason: SessionEndReason): void;
  onUploadError(): void;
}

/** Syncs at the start, on each reconnect, on return to the foreground and when the server asks. */
function startSyncTriggers(
  adapters: SessionAdapters,
  context: UserContext,
  sync: Sync,
): () => void {
  const { realtime, connectivity } = context;

  function resumeSync(): void {
    if (!connectivity.getState().hasNetwork) return realtime.disconnect();
    realtime.connect();
    void sync.run();
  }

  subscribeToTeamTimeEvents(context);
  realtime.subscribe('connect', sync.run);
  realtime.subscribe('sync:changed', sync.run);
  subscribeToChatEvents(context, sync.run);
  const unsubscribeFromForeground = adapters.device.subscribeToForeground(resumeSync);
  const unsubscribeFromNetwork = adapters.network.subscribe((state) => {
    const hasChanged = !shallow(connectivity.getState(), { ...connectivity.getState(), ...state });
    connectivity.setState(state);
    if (hasChanged) resumeSync();
  });
  resumeSync();

  return () => {
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
    realtime.disconnect();
  };
}

/** Loads the user's stored data, without waiting for any request, and starts syncing. */
export async function openUserServices(
  adapters: SessionAdapters,
  { user, ...initialTokens }: StoredSession,
  listeners: Listeners,
): Promise<UserServices> {
  const { http, files, storage, device } = adapters;
  const userId = user.id;
  const directories = getUserDirectories(userId);
  const abortController = new AbortController();
  const { signal } = abortController;

  const connectivity = createConnectivity();
  const api = createApiClient({ http, files, connectivity, initialTokens, signal, ...listeners });
  const realtime = createRealtime(adapters.realtimeTransport, api, connectivity);
  const [cache, drafts, outbox] = await Promise.all([
    openCache(files, directories.cache),
    openDrafts(storage, userId),
    openOutbox({
      storage,
      files,
      device,
      ownerId: userId,
      // Socket events keep the chats current, so a message or read cursor needs no pull.
      onItemReady: (kind) => void (kind.startsWith('chat.') ? sync.push() : sync.run()),
    }),
  ]);
  const { items } = outbox.store.getState();
  await drafts.removeSaved(items.flatMap((item) => getItemTraits(item).createdIds));
  const context = {
    userId,
    directories,
    files,
    api,
    cache,
    outbox,
    realtime,
    connectivity,
    signal,
  };
  await cache.write(getCurrentUserQuery(context).queryKey, (cachedUser) => cachedUser ?? user);

  const offlineFiles = createOfflineFiles(context);
  const sync = createSync(context, {
    onUploadError: listeners.onUploadError,
    onPulled: () => void offlineFiles.prefetch(),
  });
  const stopSyncTriggers = startSyncTriggers(adapters, context, sync);

  async function close(): Promise<void> {
    abortController.abort();
    stopSyncTriggers();
    await sync.stop();
    await cache.close();
  }

  return { ...context, drafts, sync, offlineFiles, close };
}
