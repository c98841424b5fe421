import { getDatabaseUrl, runQuery } from '@/scripts/lib/database';

type Table = { name: string; columns: string };

const LIST_TABLES_SQL = `
  SELECT quote_ident(table_name) AS name, string_agg(quote_ident(column_name), ', ') AS columns
  FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
  WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
  GROUP BY table_name`;

/** Copies every table into the schema `snapshot`. */
export async function saveSnapshot(databaseName: string): Promise<void> {
  const databaseUrl = getDatabaseUrl(databaseName);
  const tables = await runQuery<Table>(databaseUrl, LIST_TABLES_SQL);
  const statements = tables.map(({ name }) => `CREATE TABLE snapshot.${name} AS TABLE ${name}`);
  await runQuery(databaseUrl, ['CREATE SCHEMA snapshot', ...statements].join(';'));
}

/** Restores the rows under a running server. Turning the triggers off needs a superuser. */
export async function restoreSnapshot(databaseName: string): Promise<void> {
  const databaseUrl = getDatabaseUrl(databaseName);
  const tables = await runQuery<Table>(databaseUrl, LIST_TABLES_SQL);
  const statements = tables.flatMap(({ name, columns }) => [
    `DELETE FROM ${name}`,
    `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM snapshot.${name}`,
  ]);
  await runQuery(databaseUrl, ['SET session_replication_role = replica', ...statements].join(';'));
}
