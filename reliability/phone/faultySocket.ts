import { setTimeout as sleep } from 'node:timers/promises';

import { createSocketTransport } from '@/services/realtime/socketTransport';
import type { RealtimeTransport } from '@/types/adapters/core';

import type { AppProcess } from './appProcess';
import type { Link } from './link';

const ERROR_ACKNOWLEDGEMENT = { error: { code: 'internal_error', detail: 'Injected error' } };

async function emitWithFaults(link: Link, emit: () => Promise<unknown>): Promise<unknown> {
  const fault = link.isBehindCaptivePortal ? 'droppedRequest' : link.drawFault('socket');
  if (fault === 'droppedRequest') throw new Error('Injected loss of the event');
  if (fault === 'errorBeforeCommit') return ERROR_ACKNOWLEDGEMENT;
  const acknowledgement = await emit();
  if (fault === 'droppedResponse') throw new Error('Injected loss of the acknowledgement');
  if (fault === 'delayedResponse') await sleep(link.drawDelayMs());
  return fault === 'errorAfterCommit' ? ERROR_ACKNOWLEDGEMENT : acknowledgement;
}

/** The app's real socket transport, with the faults of `link` on events in both directions. */
export function createFaultyTransport(link: Link, appProcess: AppProcess): RealtimeTransport {
  return (listeners) => {
    function runUnlessCrashed(action: () => void): void {
      if (!appProcess.hasCrashed) action();
    }

    const connection = createSocketTransport(link.apiUrl)({
      getAccessToken: () => link.applyTokenExpiry(listeners.getAccessToken()),
      onConnect: () => runUnlessCrashed(listeners.onConnect),
      onDrop: () => runUnlessCrashed(listeners.onDrop),
      onRefusal: () => runUnlessCrashed(listeners.onRefusal),
      onEvent(name, payload) {
        if (link.isBehindCaptivePortal || link.random.drawBoolean(link.faultProbability)) {
          link.counters.increment('fault socket lostEvent');
          return;
        }
        runUnlessCrashed(() => listeners.onEvent(name, payload));
      },
    });

    void appProcess.crashed.then(connection.disconnect);
    link.closeSocket = (cause) => {
      if (!connection.isConnected()) return;
      connection.disconnect();
      runUnlessCrashed(cause === 'refusal' ? listeners.onRefusal : connection.connect);
    };

    return {
      ...connection,
      connect: () => runUnlessCrashed(connection.connect),
      emitWithAck: (...args) =>
        appProcess.runStep(() => emitWithFaults(link, () => connection.emitWithAck(...args))),
    };
  };
}
