import type { Colleague, CurrentUser, Machine } from '@/types/models';

export function buildUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'user-jonas',
    email: 'jonas@example.org',
    displayName: 'Jonas Becker',
    role: 'worker',
    phone: '+49 151 0000001',
    emergencyContact: null,
    language: 'en',
    active: true,
    teamId: 'team-north',
    teamName: 'Rotte Nord',
    dailyTargetMin: 480,
    personnelNumber: '0042',
    timeZone: 'Europe/Berlin',
    ...overrides,
  };
}

export function buildColleague(overrides: Partial<Colleague> = {}): Colleague {
  return {
    id: 'user-anna',
    displayName: 'Anna Keller',
    role: 'lead',
    phone: '+49 151 0000002',
    teamId: 'team-north',
    active: true,
    ...overrides,
  };
}

export function buildMachine(overrides: Partial<Machine> = {}): Machine {
  return { id: 'machine-1', name: 'Harvester 1', kind: 'Harvester', active: true, ...overrides };
}
