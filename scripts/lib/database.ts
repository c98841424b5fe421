import { Client, escapeIdentifier } from 'pg';

/** Only the server's address and login are used: every tool works in a database of its own. */
export const postgresUrl =
  process.env.DATABASE_URL ?? 'postgresql://postgres@localhost:5432/postgres';
export const redisUrl = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(postgresUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function runQuery<Row extends object>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseName: string): Promise<void> {
  await runQuery(postgresUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runQuery(
    postgresUrl,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const rows = await runQuery(postgresUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  return rows.length > 0;
}
