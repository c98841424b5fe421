import type { Order } from '@/types/models';
import type { OrderFields, ProgressEntry } from '@/types/orders';
import type { OutboxItem, OutboxKind, OutboxPayloads } from '@/types/outbox';
import type { LocalPhoto } from '@/types/photos';

export function buildOrderFields(overrides: Partial<OrderFields> = {}): OrderFields {
  return {
    title: 'Spruce thinning',
    client: 'Eichberg forest office',
    description: 'Fell marked trees only.',
    locationName: 'Eichberg, Comp. 12',
    species: 'Norway spruce',
    plannedVolumeM3: 200,
    plannedAreaHa: 6.4,
    dueDate: '2027-01-15',
    meetingPoint: null,
    assigneeIds: ['user-jonas'],
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    ...buildOrderFields(),
    id: 'order-1',
    number: '2027-014',
    status: 'open',
    progressPct: 0,
    doneVolumeM3: 0,
    doneAreaHa: 0,
    boundary: null,
    source: 'erp',
    createdBy: null,
    updatedAt: '2027-01-08T09:00:00Z',
    rev: '1',
    ...overrides,
  };
}

export function buildProgressEntry(overrides: Partial<ProgressEntry> = {}): ProgressEntry {
  return {
    id: 'progress-1',
    orderId: 'order-1',
    userId: 'user-jonas',
    userName: 'Jonas Becker',
    note: 'Lower slope felled.',
    volumeM3: null,
    areaHa: null,
    photoUrls: [],
    location: null,
    createdAt: '2027-01-08T14:52:00Z',
    voidedAt: null,
    voidReason: null,
    ...overrides,
  };
}

export function buildProgressPayload(
  overrides: Partial<ProgressEntry> = {},
  photos: LocalPhoto[] = [],
): OutboxPayloads['progress.create'] {
  const { orderId, id, note, volumeM3, areaHa, location, createdAt } =
    buildProgressEntry(overrides);
  const entry = { id, note, volumeM3, areaHa, location, createdAt };
  return { orderId, orderTitle: 'Spruce thinning', entry, photos };
}

export function buildOutboxItem<Kind extends OutboxKind>(
  kind: Kind,
  payload: OutboxPayloads[Kind],
  state: OutboxItem['state'] = 'waiting',
) {
  const createdAt = '2027-01-11T10:00:00Z';
  return { id: 'item-1', sequenceNumber: 1, createdAt, kind, payload, state };
}
