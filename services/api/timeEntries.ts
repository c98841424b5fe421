import type { ApiClient } from '@/services/api/client';
import type { Schemas, TimeEntry } from '@/types/models';
import type { TimeChange } from '@/types/outbox/time';

/** Sends one change and returns the entries that it touched. Repeating it changes nothing. */
export async function sendTimeChange(
  api: ApiClient,
  change: TimeChange,
  mutationId: string,
): Promise<TimeEntry[]> {
  if (change.action === 'submit') {
    const body: Schemas['WeekSubmission'] = {
      mutationId,
      week: change.week,
      entryIds: change.entryIds,
    };
    return api.post('/time-entries/submit-week', body);
  }

  const entryPath = `/time-entries/${change.entry.id}`;
  switch (change.action) {
    case 'create': {
      const { id, orderId, type, machineId, start, end, breakMin } = change.entry;
      const body: Schemas['TimeEntryCreate'] = {
        id,
        orderId,
        type,
        machineId,
        start,
        end,
        breakMin,
      };
      return [await api.post('/time-entries', body)];
    }
    case 'update': {
      const { orderNumber, orderTitle, ...changes } = change.changes;
      const body: Schemas['TimeEntryUpdate'] = { mutationId, ...changes };
      return [await api.patch(entryPath, body)];
    }
    case 'stop': {
      const body: Schemas['TimerStop'] = { mutationId, ...change.changes };
      return [await api.post(`${entryPath}/stop`, body)];
    }
    case 'delete':
      return [await api.delete(entryPath)];
    case 'split': {
      const { id: machineEntryId, orderId, machineId, start, end } = change.machineEntry;
      const { trailingEntryId } = change;
      const body = { mutationId, machineEntryId, trailingEntryId, orderId, machineId, start, end };
      return api.post(`${entryPath}/split`, body);
    }
  }
}

export function approveEntries(api: ApiClient, entryIds: string[]): Promise<TimeEntry[]> {
  return api.post('/team/time/approve', { entryIds });
}

export function returnEntries(
  api: ApiClient,
  entryIds: string[],
  comment: string,
): Promise<TimeEntry[]> {
  return api.post('/team/time/return', { entryIds, comment });
}
