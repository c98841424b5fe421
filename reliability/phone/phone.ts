import { randomUUID } from 'node:crypto';

import { createMemoryFileStore, createMemoryStorage } from '@/dev/testing/adapters/storage';
import type { TestUser } from '@/e2e/support/office';
import { createSession, type Session } from '@/services/session/session';
import type { UserServices } from '@/services/session/userServices';
import type { Device, FileStore, KeyValueStorage } from '@/types/adapters/core';

import type { Ledger } from '../invariants/ledger';
import { AppProcess } from './appProcess';
import { createFaultyHttp } from './faultyHttp';
import { createFaultyTransport } from './faultySocket';
import type { Link } from './link';

interface PhoneOptions {
  name: string;
  /** The users who sign in on this phone. */
  accounts: TestUser[];
  link: Link;
  ledger: Ledger;
  /** The content of every uploaded photo. */
  jpeg: Blob;
  /** Called before each storage or network step, except during `runAction`. */
  onStep(phone: Phone): void;
}

/** The app's real services on storage that survives their crashes. */
export class Phone {
  readonly name: string;
  readonly accounts: TestUser[];
  readonly link: Link;
  readonly storage: KeyValueStorage;
  readonly files: FileStore;
  readonly device: Device;
  appProcess!: AppProcess;
  session!: Session;
  private readonly secureStore = createMemoryStorage();
  private readonly foregroundListeners = new Set<() => void>();
  private isRunningAction = false;

  constructor(private readonly options: PhoneOptions) {
    this.name = options.name;
    this.accounts = options.accounts;
    this.link = options.link;
    this.storage = options.ledger.observeStorage(options.name, createMemoryStorage());
    this.files = { ...createMemoryFileStore(), getUploadPart: async () => options.jpeg };
    this.device = {
      appVersion: '1.0.0',
      languageCode: 'en',
      createUuid: randomUUID,
      hideSplashScreen: () => undefined,
      subscribeToForeground: (listener) => {
        this.foregroundListeners.add(listener);
        return () => this.foregroundListeners.delete(listener);
      },
    };
  }

  get user(): UserServices | null {
    return this.session.store.getState().user;
  }

  /** True if every remaining item has failed or waits behind one that has. */
  get isOutboxDrained(): boolean {
    return !this.user?.outbox.listQueueHeads().length;
  }

  /** Crashes the running app, if there is one, and starts it again. */
  async restart(): Promise<void> {
    this.appProcess?.crash();
    this.foregroundListeners.clear();
    const appProcess = new AppProcess(() => {
      if (!this.isRunningAction) this.options.onStep(this);
    });
    this.appProcess = appProcess;
    this.session = createSession(
      {
        secureStore: appProcess.wrapAdapter(this.secureStore),
        storage: appProcess.wrapAdapter(this.storage),
        files: appProcess.wrapAdapter(this.files),
        network: this.link.network,
        device: this.device,
        http: createFaultyHttp(this.link, appProcess),
        realtimeTransport: createFaultyTransport(this.link, appProcess),
      },
      () => undefined,
    );
    await this.session.restore();
  }

  /** Resolves when `task` has completed or the app has crashed. */
  async waitFor(task: Promise<unknown> | undefined): Promise<void> {
    await Promise.race([task, this.appProcess.crashed]);
  }

  /** For a user's action, during which storage may be ahead of the screens. */
  async runAction(action: () => Promise<unknown>): Promise<void> {
    this.isRunningAction = true;
    await this.waitFor(action());
    this.isRunningAction = false;
  }

  async signIn({ email, password }: TestUser): Promise<void> {
    await this.session.signOut();
    await this.session.signIn(email, password);
  }

  enterForeground(): void {
    this.foregroundListeners.forEach((listener) => listener());
  }
}
