import { createHmac } from 'node:crypto';

import { createTestNetwork } from '@/dev/testing/adapters/network';

import type { Counters } from '../counters';
import type { Random } from '../random';

const FAULTS = [
  'droppedRequest',
  'droppedResponse',
  'delayedResponse',
  'errorBeforeCommit',
  'errorAfterCommit',
] as const;

export type Fault = (typeof FAULTS)[number];

const MAX_DELAY_MS = 400;

/** The path from one phone to the server, and its current faults. It outlives the app's restarts. */
export class Link {
  readonly network = createTestNetwork();
  /** The probability of a fault for each request and socket event. */
  faultProbability = 0;
  isBehindCaptivePortal = false;
  /** Stays true until the app refreshes its tokens or signs in. */
  isAccessTokenExpired = false;
  /** True once the server itself has answered in a way that must sign the user out. */
  hasServerEndedSession = false;
  /** Ends the running app's socket. A refusal is what the server does when a token expires. */
  closeSocket: (cause: 'drop' | 'refusal') => void = () => undefined;
  private readonly runningRequests = new Set<Promise<unknown>>();

  constructor(
    readonly apiUrl: string,
    private readonly jwtSecret: string,
    readonly random: Random,
    readonly counters: Counters,
  ) {}

  drawFault(channel: 'http' | 'socket'): Fault | undefined {
    if (!this.random.drawBoolean(this.faultProbability)) return undefined;
    const fault = this.random.pickItem(FAULTS);
    this.counters.increment(`fault ${channel} ${fault}`);
    return fault;
  }

  drawDelayMs(): number {
    return this.random.drawInteger(1, MAX_DELAY_MS);
  }

  /** Returns `token`, signed again with a past expiry while `isAccessTokenExpired`. */
  applyTokenExpiry(token: string): string {
    if (!this.isAccessTokenExpired) return token;
    const [header, payload = ''] = token.split('.');
    const claims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), exp: 1 };
    const content = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
    return `${content}.${createHmac('sha256', this.jwtSecret).update(content).digest('base64url')}`;
  }

  trackRequest<Result>(request: Promise<Result>): Promise<Result> {
    this.runningRequests.add(request);
    return request.finally(() => this.runningRequests.delete(request));
  }

  /** Includes the requests of a crashed app, which the server may still commit. */
  async waitForRunningRequests(): Promise<void> {
    await Promise.allSettled(this.runningRequests);
  }

  removeFaults(): void {
    this.faultProbability = 0;
    this.isBehindCaptivePortal = false;
    this.network.setState({ hasNetwork: true });
  }
}
