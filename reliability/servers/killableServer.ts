import { waitForPort } from '@/scripts/lib/ports';
import {
  type Command,
  type LogWriter,
  type RunningProcess,
  startProcess,
} from '@/scripts/lib/processes';

export interface KillableServer {
  name: string;
  /** Resolves when its port is open. */
  start(): Promise<void>;
  /** Ends it without a graceful shutdown. */
  kill(): Promise<void>;
}

interface Options {
  name: string;
  port: number;
  command: Command;
  killSignal?: NodeJS.Signals;
}

export function createKillableServer(
  { name, port, command, killSignal = 'SIGKILL' }: Options,
  writeLog: LogWriter,
): KillableServer {
  let runningProcess: RunningProcess | undefined;
  return {
    name,
    start() {
      runningProcess = startProcess(name, command, writeLog);
      return waitForPort(port, runningProcess);
    },
    kill: async () => runningProcess?.stop(killSignal),
  };
}
