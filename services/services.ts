import { i18n } from '@/locales';
import type { Adapters } from '@/types/adapters';

import { createSession, type Session } from './session/session';
import { createToasts, type Toasts } from './toasts';

export interface Services extends Adapters {
  session: Session;
  toasts: Toasts;
}

export function createServices(adapters: Adapters): Services {
  const toasts = createToasts();
  const session = createSession(adapters, () =>
    toasts.show({ message: i18n.t('sync.uploadFailed'), tone: 'error' }),
  );
  // A toast can name the hours of the user who signs out.
  session.store.subscribe(({ user }) => {
    if (!user) toasts.hide();
  });
  return { ...adapters, session, toasts };
}

/** One sync for the operating system's background task, through the app's only outbox processor. */
export async function runBackgroundSync({ session }: Services): Promise<void> {
  await session.restore();
  await session.store.getState().user?.sync.run();
}
