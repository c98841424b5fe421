export const DEMO_PASSWORD = 'Waldtakt-demo-1';
export const DEMO_TEAM_NAME = 'Rotte Keller';

function defineUser(personnelNumber: string, displayName: string, email: string, summary: string) {
  return { personnelNumber, displayName, email, password: DEMO_PASSWORD, summary };
}

export const DEMO_USERS = {
  anna: defineUser('101', 'Anna Keller', 'anna@example.org', 'crew lead; has hours to review'),
  jonas: defineUser(
    '102',
    'Jonas Becker',
    'jonas@example.org',
    'harvester operator; last week is submitted',
  ),
  marek: defineUser(
    '103',
    'Marek Wójcik',
    'marek@example.org',
    'forwarder operator; last week is approved',
  ),
  lena: defineUser(
    '104',
    'Lena Hoffmann',
    'lena@example.org',
    'forest worker; one entry was returned',
  ),
  tom: defineUser(
    '105',
    'Tom Schuster',
    'tom@example.org',
    'forest worker; has not submitted last week',
  ),
  emil: defineUser(
    '106',
    'Emil Vogt',
    'emil@example.org',
    'new apprentice; has no orders or hours',
  ),
  paul: defineUser('107', 'Paul Richter', 'paul@example.org', 'deactivated'),
};

export type UserName = keyof typeof DEMO_USERS;

export const DEMO_MACHINES = {
  harvester: { name: 'Harvester 1', kind: 'Harvester' },
  forwarder: { name: 'Forwarder 1', kind: 'Rückezug' },
  skidder: { name: 'Seilschlepper', kind: 'Schlepper' },
  chipper: { name: 'Hacker (verkauft)', kind: 'Hacker', active: false },
};

export type MachineName = keyof typeof DEMO_MACHINES;
