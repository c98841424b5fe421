import { createStore, type StoreApi } from 'zustand/vanilla';

import { requestLogin, requestLogout } from '@/services/api/auth';
import type { SessionEndReason } from '@/services/api/client';
import { createMutex } from '@/services/concurrency';
import type { SessionAdapters } from '@/types/adapters/core';

import {
  clearSession,
  readSession,
  saveSession,
  saveTokens,
  type StoredSession,
} from './storedSession';
import { openUserServices, type UserServices } from './userServices';

export interface SessionState {
  isRestored: boolean;
  /** Null while nobody is signed in. */
  user: UserServices | null;
  /** Why the server ended the last session, for the notice on the sign-in screen. */
  endReason: SessionEndReason | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Opens the stored session, if there is one. Further calls do nothing. */
  restore(): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  /** Clears the tokens and the cache. The outbox, its photos and drafts stay. */
  signOut(): Promise<void>;
}

export function createSession(adapters: SessionAdapters, onUploadError: () => void): Session {
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    user: null,
    endReason: null,
  }));
  const runExclusive = createMutex();

  async function openSession(session: StoredSession): Promise<void> {
    const user: UserServices = await openUserServices(adapters, session, {
      onUploadError,
      onSessionEnd: (reason) => void runExclusive(() => endSession(user, reason)),
      onTokensRefreshed: (tokens) =>
        void runExclusive(async () => {
          if (store.getState().user === user) await saveTokens(adapters, tokens);
        }),
    });
    store.setState({ user, endReason: null });
  }

  async function endSession(user: UserServices, endReason: SessionEndReason | null): Promise<void> {
    if (store.getState().user !== user) return;
    await clearSession(adapters);
    store.setState({ user: null, endReason });
    await user.close();
    await adapters.files.remove(user.directories.cache);
  }

  return {
    store,

    restore: () =>
      runExclusive(async () => {
        if (store.getState().isRestored) return;
        const session = await readSession(adapters);
        if (session) await openSession(session);
        store.setState({ isRestored: true });
      }),

    signIn: (email, password) =>
      runExclusive(async () => {
        if (store.getState().user) return;
        const session = await requestLogin(adapters.http, { email, password });
        await saveSession(adapters, session);
        await openSession(session);
      }),

    signOut: () =>
      runExclusive(async () => {
        const { user } = store.getState();
        const session = await readSession(adapters);
        if (user) await endSession(user, null);
        // Without signal the server's session stays open until it expires, but its tokens are gone.
        if (session) requestLogout(adapters.http, session.refreshToken).catch(() => undefined);
      }),
  };
}
