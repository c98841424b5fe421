import { guardStorageWrite } from '@/services/errors';
import type { Adapters } from '@/types/adapters';
import type { Schemas } from '@/types/models';

type Stores = Pick<Adapters, 'storage' | 'secureStore'>;

export type StoredSession = Schemas['LoginResponse'];

// The user is written last and removed first, so tokens are never paired with another user.
const USER_KEY = 'session:user';

export async function saveTokens({ secureStore }: Stores, tokens: Schemas['TokenPair']) {
  await secureStore.setItem('refreshToken', tokens.refreshToken);
  await secureStore.setItem('accessToken', tokens.accessToken);
}

export async function saveSession(stores: Stores, session: StoredSession): Promise<void> {
  await stores.storage.removeItem(USER_KEY);
  await guardStorageWrite(saveTokens(stores, session));
  await guardStorageWrite(stores.storage.setItem(USER_KEY, JSON.stringify(session.user)));
}

export async function clearSession({ storage, secureStore }: Stores): Promise<void> {
  await storage.removeItem(USER_KEY);
  await secureStore.removeItem('refreshToken');
  await secureStore.removeItem('accessToken');
}

export async function readSession(stores: Stores): Promise<StoredSession | null> {
  const [userJson, accessToken, refreshToken] = await Promise.all([
    stores.storage.getItem(USER_KEY),
    stores.secureStore.getItem('accessToken'),
    stores.secureStore.getItem('refreshToken'),
  ]);
  if (userJson && accessToken && refreshToken) {
    return { user: JSON.parse(userJson), accessToken, refreshToken };
  }
  // The iOS keychain survives a reinstall, which leaves tokens without a user.
  await clearSession(stores);
  return null;
}
