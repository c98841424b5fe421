export type TimeTabParams = { week?: string } | undefined;

export type TimeRoutes = {
  NewTimeEntry: { week: string };
  TimeEntry: { week: string; entryId: string };
  /** Corrects the outbox item `itemId` after a refusal. `week` is that of its entry. */
  TimeEntryRepair: { week: string; itemId: string };
  TeamTime: { week: string };
};
