import { existsSync } from 'node:fs';

import { postgresUrl, redisUrl, runQuery } from './database';
import { getPythonTool } from './paths';
import { isPortOpen } from './ports';

export function requireServerPackages(): void {
  if (!existsSync(getPythonTool('waldtakt'))) {
    throw new Error("The server's packages are missing: run `poetry install` in server/.");
  }
}

async function requirePostgres(): Promise<void> {
  try {
    await runQuery(postgresUrl, 'SELECT 1');
  } catch (error) {
    // A refused connection to a host with several addresses has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    const { username, host } = new URL(postgresUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as "${username}" (${message || code}): start it, or set DATABASE_URL.`,
    );
  }
}

async function requireRedis(): Promise<void> {
  const { host, hostname, port } = new URL(redisUrl);
  if (!(await isPortOpen(Number(port || 6379), hostname))) {
    throw new Error(`Cannot connect to Redis at ${host}: start it, or set REDIS_URL.`);
  }
}

/** Throws a one-line error for the first thing that the server needs and lacks. */
export async function requireServerPrerequisites(): Promise<void> {
  requireServerPackages();
  await requirePostgres();
  await requireRedis();
}
