import type { UserContext } from '@/services/context';
import { TEAM_TIME_KEY } from '@/services/queries/timeEntries';
import type { Schemas } from '@/types/models';

/**
 * Team time has no version for a pull to compare, so events mark it as outdated, and so does each
 * connect, before which events were missed. The pull that follows refetches it.
 */
export function subscribeToTeamTimeEvents({ realtime, cache }: UserContext): void {
  const invalidateTeamTime = () => void cache.invalidate({ queryKey: [TEAM_TIME_KEY] });

  realtime.subscribe('connect', invalidateTeamTime);
  realtime.subscribe<Schemas['SyncChanged']>('sync:changed', ({ resource }) => {
    if (resource === 'teamTime') invalidateTeamTime();
  });
}
