import path from 'node:path';

import { COMPANY_TIME_ZONE } from './companyTime';
import { getDatabaseUrl, redisUrl } from './database';
import { devDirectory, getPythonTool } from './paths';
import { type Command, type Environment, getCommandOutput } from './processes';

/** One installation of the server on this computer. It is plain data, so it can pass as JSON. */
export type Installation = {
  databaseName: string;
  /** Holds the server's storage, the received mail and Celery beat's schedule. */
  dataDirectory: string;
  apiPort: number;
  smtpPort: number;
  jwtSecret: string;
  corsOrigins: string[];
};

export function getApiUrl({ apiPort }: Installation): string {
  return `http://127.0.0.1:${apiPort}`;
}

export function getMailDirectory({ dataDirectory }: Installation): string {
  return path.join(dataDirectory, 'mail');
}

function getServerEnvironment(installation: Installation): Environment {
  return {
    DATABASE_URL: getDatabaseUrl(installation.databaseName),
    REDIS_URL: redisUrl,
    JWT_SECRET: installation.jwtSecret,
    STORAGE_DIRECTORY: path.join(installation.dataDirectory, 'storage'),
    PUBLIC_URL: getApiUrl(installation),
    TIME_ZONE: COMPANY_TIME_ZONE,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(installation.smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'waldtakt@example.org',
    CORS_ORIGINS: installation.corsOrigins.join(','),
    PYTHONUNBUFFERED: '1',
    // Container images often turn the bytecode cache off, which triples each process's start time.
    PYTHONDONTWRITEBYTECODE: '',
  };
}

export function createServerCommand(
  installation: Installation,
  tool: string,
  args: string[],
): Command {
  return {
    executable: getPythonTool(tool),
    args,
    // Outside server/, no value from server/.env reaches this installation.
    directory: installation.dataDirectory,
    environment: getServerEnvironment(installation),
  };
}

export function createCliCommand(installation: Installation, args: string[]): Command {
  return createServerCommand(installation, 'waldtakt', args);
}

export function createApiCommand(
  installation: Installation,
  { host = '127.0.0.1', workerCount = 1 } = {},
): Command {
  const port = String(installation.apiPort);
  const options = ['--host', host, '--port', port, '--workers', String(workerCount)];
  return createCliCommand(installation, ['serve', ...options]);
}

function createCeleryCommand(installation: Installation, args: string[]): Command {
  return createServerCommand(installation, 'celery', [
    '--app',
    'waldtakt.celery_app',
    '--quiet',
    ...args,
  ]);
}

export function createWorkerCommand(installation: Installation): Command {
  const name = `--hostname=${installation.databaseName}@%h`;
  return createCeleryCommand(installation, [
    'worker',
    name,
    '--pool=solo',
    '--without-mingle',
    '--without-gossip',
  ]);
}

export function createBeatCommand(installation: Installation): Command {
  const schedulePath = path.join(installation.dataDirectory, 'beat-schedule');
  return createCeleryCommand(installation, ['beat', '--schedule', schedulePath]);
}

export function createMailSinkCommand(installation: Installation): Command {
  const script = path.join(devDirectory, 'mail_sink.py');
  const args = [script, String(installation.smtpPort), getMailDirectory(installation)];
  return createServerCommand(installation, 'python', args);
}

export async function migrateDatabase(installation: Installation): Promise<void> {
  await getCommandOutput(createCliCommand(installation, ['db', 'upgrade']));
}

export async function createErpKey(installation: Installation, name: string): Promise<string> {
  return (
    await getCommandOutput(createCliCommand(installation, ['erp-keys', 'create', name]))
  ).trim();
}
