import type { CurrentUser } from '../models';

export type ProfileChanges = Partial<Pick<CurrentUser, 'emergencyContact' | 'language'>>;

/** Maps each kind of outbox item to its payload. */
export interface ProfilePayloads {
  'profile.update': ProfileChanges;
}
