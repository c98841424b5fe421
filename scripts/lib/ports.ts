import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import type { RunningProcess } from './processes';

const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 180_000;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function isPortOpen(port: number, host = '127.0.0.1'): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(5_000) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Resolves when `owner` accepts connections on `port`; throws when it exits or times out. */
export async function waitForPort(port: number, owner: RunningProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isPortOpen(port))) {
    const hasExited = await Promise.race([owner.exited.then(() => true), sleep(POLL_INTERVAL_MS)]);
    if (hasExited) throw new Error(`${owner.name} exited before it opened port ${port}.`);
    if (Date.now() > deadline) {
      throw new Error(`${owner.name} did not open port ${port} within ${START_TIMEOUT_MS} ms.`);
    }
  }
}
