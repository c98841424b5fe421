import {
  type BrowserContext,
  expect,
  type Locator,
  type Page,
  type WebSocketRoute,
} from '@playwright/test';

import de from '@/locales/de';
import en from '@/locales/en';
import type { ErrorCode } from '@/types/models';

import { PREVIEW_ORIGIN } from './preview';

type Credentials = { email: string; password: string };

/** The browser logs every failed request, which offline work and refusals are meant to cause. */
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Without `Waldtakt-Api`, the app takes a response for a captive portal's. */
const API_HEADERS = {
  'Waldtakt-Api': '1',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': '*',
};

/** Matches one of the app's texts in either language. */
function matchText(selectText: (texts: typeof en) => string): RegExp {
  return new RegExp(`^(${selectText(en)}|${selectText(de)})$`);
}

/** The app in one browser context, with its own storage, connection and clock. */
export class Phone {
  /** Uncaught exceptions and console errors. */
  readonly errors: string[] = [];
  private readonly sockets = new Set<WebSocketRoute>();
  private isOffline = false;

  constructor(
    readonly context: BrowserContext,
    readonly page: Page,
  ) {
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
        this.errors.push(message.text());
      }
    });
  }

  /** Opens the app for the first time, with the clock running from `time`. */
  async start(time = new Date()): Promise<void> {
    await this.context.clock.install({ time });
    await this.context.routeWebSocket(/socket\.io/, (socket) => this.handleSocket(socket));
    await this.page.goto(PREVIEW_ORIGIN);
  }

  /** Kills and reopens the app: only stored data survives. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** Fills in and submits the sign-in form, whatever the outcome. */
  async submitSignIn({ email, password }: Credentials): Promise<void> {
    await this.page.getByLabel(matchText(({ auth }) => auth.email)).fill(email);
    await this.page.getByLabel(matchText(({ auth }) => auth.password)).fill(password);
    await this.page.getByRole('button', { name: matchText(({ auth }) => auth.signIn) }).click();
  }

  /** Signs in and waits for the first complete sync. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.submitSignIn(credentials);
    await this.waitUntilSynced();
  }

  async waitUntilSynced(): Promise<void> {
    const badge = this.getByText(matchText(({ sync }) => sync.badge.synced)).first();
    await expect(badge).toBeVisible({ timeout: 30_000 });
  }

  /** Opens a tab of the bottom tab bar. */
  async openTab(name: string | RegExp): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Like `page.getByText`, without the screens that navigation keeps mounted behind this one. */
  getByText(text: string | RegExp, options?: { exact?: boolean }) {
    return this.page
      .getByText(text, options)
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** The last match, which is the topmost one when a sheet or dialog is open. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async goOffline(): Promise<void> {
    this.isOffline = true;
    await this.context.setOffline(true);
    // Chromium's offline mode leaves open WebSockets connected.
    await Promise.all([...this.sockets].map((socket) => socket.close()));
    this.sockets.clear();
  }

  async goOnline(): Promise<void> {
    this.isOffline = false;
    await this.context.setOffline(false);
  }

  /** Delays the requests to matching URLs until the returned function is called. */
  async holdRequests(url: string | RegExp): Promise<() => void> {
    let releaseRequests = () => {};
    const released = new Promise<void>((resolve) => (releaseRequests = resolve));
    await this.context.route(url, (route) => released.then(() => route.fallback()));
    return releaseRequests;
  }

  /** Answers the requests to matching URLs as the server would, without sending them. */
  async stubResponse(url: string | RegExp, status: number, json: object): Promise<void> {
    await this.context.route(url, (route) => route.fulfill({ status, headers: API_HEADERS, json }));
  }

  failRequests(url: string | RegExp, status: number, code: ErrorCode): Promise<void> {
    return this.stubResponse(url, status, { code, detail: '' });
  }

  /** Jumps forward as if the phone had slept: each timer that became due fires once. */
  async advanceClock(minutes: number): Promise<void> {
    await this.context.clock.fastForward(minutes * 60_000);
  }

  /** Sets the time of day and fires no timer. */
  async setClock(time: Date): Promise<void> {
    await this.context.clock.setSystemTime(time);
  }

  private async handleSocket(socket: WebSocketRoute): Promise<void> {
    if (this.isOffline) return socket.close();
    this.sockets.add(socket).add(socket.connectToServer());
  }
}
