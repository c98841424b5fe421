import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@/constants/sync';
import type { ApiClient } from '@/services/api/client';
import { getBackoffDelayMs } from '@/services/concurrency';
import type { Connectivity } from '@/services/connectivity';
import { AppError } from '@/services/errors';
import type { RealtimeTransport } from '@/types/adapters/core';
import type { ErrorCode, Schemas } from '@/types/models';

/** An acknowledgement has no HTTP status, so its code tells whether another attempt can succeed. */
const RETRYABLE_CODES: ErrorCode[] = [
  'unauthorized',
  'inactive',
  'rate_limited',
  'service_unavailable',
  'internal_error',
];

interface Acknowledgement {
  error?: Schemas['ErrorResponse'] | null;
}

export interface Realtime {
  /** Connects now, without waiting for the transport's backoff. Does nothing when connected. */
  connect(): void;
  disconnect(): void;
  /** Listens to a server event, or to `connect`, for the lifetime of the session. */
  subscribe<Payload>(eventName: string, listener: (payload: Payload) => void): void;
  /** Emits an event and returns its acknowledgement. Every failure is an AppError. */
  send<Result extends Acknowledgement>(eventName: string, payload: unknown): Promise<Result>;
}

export function createRealtime(
  transport: RealtimeTransport,
  api: ApiClient,
  connectivity: Connectivity,
): Realtime {
  const subscriptions: { eventName: string; listener: (payload: never) => void }[] = [];
  let isEnabled = false;
  let refusalCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function notifyListeners(eventName: string, payload?: unknown): void {
    for (const subscription of subscriptions) {
      if (subscription.eventName === eventName) subscription.listener(payload as never);
    }
  }

  const markDropped = () => connectivity.setState({ isSocketDropped: true });

  async function reconnectWithNewToken(): Promise<void> {
    await api.refreshTokens().catch(markDropped);
    if (isEnabled) connection.connect();
  }

  const connection = transport({
    getAccessToken: api.getAccessToken,
    onEvent: notifyListeners,
    onDrop: markDropped,
    onConnect() {
      refusalCount = 0;
      connectivity.setState({ isSocketDropped: false });
      notifyListeners('connect');
    },
    onRefusal() {
      // The first refusal is usually an expired token, which is renewed without showing Offline.
      if (refusalCount > 0) markDropped();
      const delayMs = refusalCount === 0 ? 0 : getBackoffDelayMs(refusalCount);
      refusalCount += 1;
      reconnectTimer = setTimeout(reconnectWithNewToken, delayMs);
    },
  });

  return {
    connect() {
      if (connection.isConnected()) return;
      isEnabled = true;
      clearTimeout(reconnectTimer);
      connection.disconnect();
      connection.connect();
    },
    disconnect() {
      isEnabled = false;
      clearTimeout(reconnectTimer);
      connection.disconnect();
    },
    subscribe(eventName, listener) {
      subscriptions.push({ eventName, listener });
    },
    async send<Result extends Acknowledgement>(eventName: string, payload: unknown) {
      // The acknowledgement timeout would also run while the event waits for a connection.
      if (!connection.isConnected()) {
        throw new AppError('no_connection', `${eventName}: socket is not connected`);
      }
      const result = (await connection
        .emitWithAck(eventName, payload, ACKNOWLEDGEMENT_TIMEOUT_MS)
        .catch((error: unknown) => {
          const code = connection.isConnected() ? 'timeout' : 'no_connection';
          throw new AppError(code, `${eventName}: ${error}`);
        })) as Result;
      if (!result.error) return result;
      const { code, detail } = result.error;
      throw new AppError(code, detail, !RETRYABLE_CODES.includes(code));
    },
  };
}
