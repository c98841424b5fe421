import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { rootDirectory } from './paths';

export type Environment = Record<string, string>;
export type Command = {
  executable: string;
  args: string[];
  directory?: string;
  /** Added to this process's environment. */
  environment?: Environment;
  /** Runs the command as another user, which needs root. */
  account?: { uid: number; gid: number };
};
export type CommandResult = { exitCode: number | null; stdout: string; stderr: string };
export type LogWriter = (processName: string, line: string) => void;
export type RunningProcess = {
  name: string;
  exited: Promise<unknown>;
  stop(signal?: NodeJS.Signals): Promise<void>;
};

const STOP_TIMEOUT_MS = 10_000;

function spawnCommand({
  executable,
  args,
  directory = rootDirectory,
  environment,
  account,
}: Command) {
  const child = spawn(executable, args, {
    ...account,
    cwd: directory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = () => child.kill();
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));
  return child;
}

/** Runs a command to its end and returns the result, whatever the exit code. */
export async function runCommand(command: Command): Promise<CommandResult> {
  const child = spawnCommand(command);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}

/** Runs a command and returns its standard output; a non-zero exit code throws. */
export async function getCommandOutput(command: Command): Promise<string> {
  const { exitCode, stdout, stderr } = await runCommand(command);
  if (exitCode !== 0) {
    const commandLine = [command.executable, ...command.args].join(' ');
    throw new Error(`${commandLine} exited with code ${exitCode}:\n${stdout}${stderr}`);
  }
  return stdout;
}

/** Starts a long-running command and passes each line of its output to `writeLog`. */
export function startProcess(name: string, command: Command, writeLog: LogWriter): RunningProcess {
  const child = spawnCommand(command);
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => writeLog(name, line));
  }
  // A command that cannot start counts as one that exited.
  const exited = once(child, 'exit').catch((error: Error) => writeLog(name, error.message));

  async function stop(signal?: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(killTimer);
  }

  return { name, exited, stop };
}

export async function stopProcesses(processes: RunningProcess[]): Promise<void> {
  await Promise.all(processes.map((runningProcess) => runningProcess.stop()));
}
