import { randomUUID } from 'node:crypto';

import { createServices, type Services } from '@/services/services';
import type { UserServices } from '@/services/session/userServices';
import type { Adapters } from '@/types/adapters';
import type { CurrentUser, Order } from '@/types/models';

import { createTestEmitter } from './adapters/emitter';
import { createMapTestAdapters } from './adapters/maps';
import { createTestNetwork } from './adapters/network';
import { createPhotoTestAdapters } from './adapters/photos';
import { createMemoryFileStore, createMemoryStorage } from './adapters/storage';
import { createErrorResponse, createStubServer, type StubServer } from './adapters/stubServer';
import { createTimeTestAdapters } from './adapters/time';
import { buildUser } from './factories/accounts';

export const TEST_PASSWORD = 'correct-password-1';

interface PhoneOptions {
  user?: CurrentUser;
  orders?: Order[];
}

const startedServices: Services[] = [];

afterEach(async () => {
  const users = startedServices.splice(0).map(({ session }) => session.store.getState().user);
  await Promise.all(users.map((user) => user?.close()));
});

/** Makes sign-in succeed, fail or report an inactive account, depending on password and `user`. */
export function stubAccount(server: StubServer, user: CurrentUser): void {
  const tokens = { accessToken: `access-${user.id}`, refreshToken: `refresh-${user.id}` };
  server.on('POST /auth/login', ({ body }) => {
    if (body.password !== TEST_PASSWORD) return createErrorResponse(401, 'sign_in_failed');
    return user.active ? { ...tokens, user } : createErrorResponse(403, 'inactive');
  });
  server.on('POST /auth/refresh', () => tokens);
  server.on('POST /auth/logout', () => ({}));
  server.on('GET /me', () => user);
}

function stubReads(server: StubServer, orders: Order[]): void {
  const emptyLists = [
    'colleagues',
    'machines',
    'time-entries',
    'time-entries/returned',
    'team/time/submitted-weeks',
    'conversations',
    'conversations/*/messages',
    'orders/*/progress',
    'orders/*/documents',
  ];
  emptyLists.forEach((path) => server.on(`GET /${path}`, () => []));
  server.on('GET /time-entries/running', () => null);
  server.on('GET /orders/*/map', () => ({
    tiles: [],
    tileSetVersion: null,
    tileFormat: null,
    attribution: null,
    rescuePoints: [],
  }));
  server.on('GET /orders', ({ params }) => ({
    orders: params.since ? [] : orders,
    removedOrderIds: [],
    cursor: 'cursor-1',
  }));
  server.on('GET /sync/versions', () => ({
    me: '1',
    colleagues: '1',
    machines: '1',
    timeEntries: '1',
    conversations: '1',
    maps: '1',
  }));
}

/**
 * The app's real services on in-memory adapters and a stub server. The server's versions never
 * change, so a test that changes a response afterwards calls `sync.refresh()`.
 */
export function createTestPhone({ user = buildUser(), orders = [] }: PhoneOptions = {}) {
  const network = createTestNetwork();
  const server = createStubServer(network);
  const emitter = createTestEmitter();
  stubAccount(server, user);
  stubReads(server, orders);

  const adapters = {
    secureStore: createMemoryStorage(),
    storage: createMemoryStorage(),
    files: createMemoryFileStore(),
    network,
    device: {
      appVersion: '1.0.0',
      languageCode: 'en',
      createUuid: randomUUID,
      subscribeToForeground: jest.fn((_listener: () => void) => () => undefined),
      hideSplashScreen: jest.fn(),
    },
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    linking: {
      openUrl: jest.fn(async () => undefined),
      openSettings: jest.fn(async () => undefined),
    },
    clipboard: { setText: jest.fn(async () => undefined) },
    http: server.http,
    realtimeTransport: emitter.transport,
    ...createTimeTestAdapters(),
    ...createPhotoTestAdapters(),
    ...createMapTestAdapters(),
  } satisfies Adapters;

  function startServices(): Services {
    const services = createServices(adapters);
    startedServices.push(services);
    return services;
  }

  const phone = {
    adapters,
    server,
    emitter,
    services: startServices(),
    goOffline: () => network.setState({ hasNetwork: false }),
    goOnline: () => network.setState({ hasNetwork: true }),

    getUser(): UserServices {
      const userServices = phone.services.session.store.getState().user;
      if (!userServices) throw new Error('Nobody is signed in on the test phone');
      return userServices;
    },

    /** Signs in and waits for the first sync. */
    async signIn(): Promise<UserServices> {
      await phone.services.session.restore();
      await phone.services.session.signIn(user.email, TEST_PASSWORD);
      await phone.getUser().sync.run();
      return phone.getUser();
    },

    /** Ends the process and starts a new one on the same storage. */
    async restart(): Promise<void> {
      await phone.services.session.store.getState().user?.close();
      phone.services = startServices();
      await phone.services.session.restore();
    },
  };
  return phone;
}

export type TestPhone = ReturnType<typeof createTestPhone>;
