import type { RealtimeListeners, RealtimeTransport } from '@/types/adapters/core';

type Acknowledge = (payload: never) => unknown;

/** An in-memory socket. A test plays the server's side. */
export interface TestEmitter {
  transport: RealtimeTransport;
  /** Everything that the app has emitted. */
  sentEvents: { name: string; payload: unknown }[];
  /** Sets how an event is acknowledged. Without this, or if it throws, the emit times out. */
  on(name: string, acknowledge: Acknowledge): void;
  emit(name: string, payload: unknown): void;
  drop(): void;
  refuse(): void;
}

export function createTestEmitter(): TestEmitter {
  const acknowledgers = new Map<string, Acknowledge>();
  const sentEvents: TestEmitter['sentEvents'] = [];
  let listeners: RealtimeListeners | undefined;
  let isConnected = false;

  const transport: RealtimeTransport = (appListeners) => {
    listeners = appListeners;
    return {
      isConnected: () => isConnected,
      connect() {
        isConnected = true;
        appListeners.onConnect();
      },
      disconnect() {
        isConnected = false;
      },
      async emitWithAck(name, payload) {
        sentEvents.push({ name, payload });
        const acknowledge = acknowledgers.get(name);
        if (!acknowledge) throw new Error('operation has timed out');
        return acknowledge(payload as never);
      },
    };
  };

  return {
    transport,
    sentEvents,
    on: (name, acknowledge) => void acknowledgers.set(name, acknowledge),
    emit: (name, payload) => listeners?.onEvent(name, payload),
    drop() {
      isConnected = false;
      listeners?.onDrop();
    },
    refuse() {
      isConnected = false;
      listeners?.onRefusal();
    },
  };
}
