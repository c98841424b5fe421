import { io } from 'socket.io-client';

import type { RealtimeTransport } from '@/types/adapters/core';

export function createSocketTransport(serverUrl: string): RealtimeTransport {
  // socket.io reads a path in the URL as a namespace, so a server below a path needs the option.
  const { origin, pathname } = new URL(serverUrl);
  const path = `${pathname.replace(/\/$/, '')}/socket.io`;

  return (listeners) => {
    const socket = io(origin, {
      path,
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelayMax: 30_000,
      auth: (sendAuth) => sendAuth({ token: listeners.getAccessToken() }),
    });

    socket.on('connect', listeners.onConnect);
    socket.on('connect_error', () => (socket.active ? listeners.onDrop() : listeners.onRefusal()));
    socket.on('disconnect', (reason) =>
      reason === 'io server disconnect' ? listeners.onRefusal() : listeners.onDrop(),
    );
    socket.onAny(listeners.onEvent);

    return {
      isConnected: () => socket.connected,
      connect: () => void socket.connect(),
      disconnect: () => void socket.disconnect(),
      emitWithAck: (name, payload, timeoutMs) =>
        socket.timeout(timeoutMs).emitWithAck(name, payload),
    };
  };
}
