import { runQuery } from '@/scripts/lib/database';
import type { TimeEntry } from '@/types/models';

import type { Company } from '../company';

/** Each row is `{id, authorId, …}`. `$1` is the list of the company's user ids. */
const QUERIES = {
  timeEntries: `
    SELECT id, user_id AS "authorId", order_id AS "orderId", start, "end", break_min AS "breakMin",
      duration_min AS "durationMin", deleted_at IS NOT NULL AS deleted,
      (SELECT count(*)::int FROM time_entry_changes
        WHERE time_entry_id = entry.id AND changed_by = entry.user_id::text) AS "writeCount"
    FROM time_entries entry WHERE user_id = ANY($1)`,
  orders: `SELECT id, created_by AS "authorId" FROM orders WHERE created_by = ANY($1)`,
  progress: `
    SELECT id, user_id AS "authorId", order_id AS "orderId", note, volume_m3::float AS "volumeM3",
      photo_ids::text[] AS "photoIds", voided_at IS NOT NULL AS "isVoided"
    FROM progress_entries WHERE user_id = ANY($1)`,
  messages: `
    SELECT id, sender_id AS "authorId", text, photo_id AS "photoId"
    FROM messages WHERE sender_id = ANY($1)`,
  mutations: `SELECT id, user_id AS "authorId" FROM mutations WHERE user_id = ANY($1)`,
};

const WRONG_TOTALS_QUERY = `
  SELECT id FROM orders WHERE done_volume_m3 <> (
    SELECT coalesce(sum(volume_m3), 0) FROM progress_entries
    WHERE order_id = orders.id AND voided_at IS NULL)`;

export type Row = { id: string; authorId: string };
type TimeEntryRow = Row & TimeEntry & { writeCount: number };
type ProgressRow = Row & {
  orderId: string;
  note: string;
  volumeM3: number | null;
  photoIds: string[];
  isVoided: boolean;
};
type MessageRow = Row & { text: string | null; photoId: string | null };

export type ServerRecords = Awaited<ReturnType<typeof readServerRecords>>;

/** Reads from PostgreSQL directly, independently of the API under test. */
export async function readServerRecords({ server, users }: Company) {
  async function readRows<Result extends Row>(sql: string): Promise<Map<string, Result>> {
    const rows = await runQuery<Result>(server.databaseUrl, sql, [users.map(({ id }) => id)]);
    return new Map(rows.map((row) => [row.id, row]));
  }

  return {
    timeEntries: await readRows<TimeEntryRow>(QUERIES.timeEntries),
    orders: await readRows(QUERIES.orders),
    progress: await readRows<ProgressRow>(QUERIES.progress),
    messages: await readRows<MessageRow>(QUERIES.messages),
    mutations: await readRows(QUERIES.mutations),
    ordersWithWrongTotal: await runQuery<{ id: string }>(server.databaseUrl, WRONG_TOTALS_QUERY),
  };
}
