import type { Schemas } from '@/scripts/lib/apiClient';

import {
  type DemoContext,
  getPastTime,
  mapValues,
  type PastTime,
  uploadDemoPhoto,
} from './context';
import { DEMO_ORDERS, DEMO_POSITION, type OrderName } from './orders';
import type { UserName } from './people';

type DemoProgress = {
  order: OrderName;
  author: UserName;
  time: PastTime;
  note: string;
  volumeM3?: number;
  areaHa?: number;
  photos?: string[];
  location?: object;
  voidReason?: string;
};

const location = {
  lat: DEMO_POSITION.latitude,
  lng: DEMO_POSITION.longitude,
  accuracyM: DEMO_POSITION.accuracy,
};

const ENTRIES: DemoProgress[] = [
  {
    order: 'marking',
    author: 'lena',
    time: [13, '14:50'],
    note: 'Alle Gassen sind markiert.',
    areaHa: 11,
    photos: ['marked-tree'],
  },
  {
    order: 'felling',
    author: 'jonas',
    time: [10, '15:20'],
    note: 'Westteil gefällt und gerückt.',
    volumeM3: 310,
  },
  {
    order: 'felling',
    author: 'marek',
    time: [7, '12:45'],
    note: 'Stammholz liegt am Weg. Nach dem Regen ist der Boden zu weich zum Rücken.',
    volumeM3: 223,
    photos: ['skid-trail'],
  },
  {
    order: 'planting',
    author: 'tom',
    time: [4, '15:05'],
    note: 'Reihen 1 bis 14 gepflanzt.',
    areaHa: 0.6,
  },
  {
    order: 'planting',
    author: 'lena',
    time: [1, '12:40'],
    note: 'Bis Reihe 25 gepflanzt, die Wuchshüllen stehen.',
    areaHa: 0.45,
    photos: ['tree-shelters'],
  },
  {
    order: 'thinning',
    author: 'anna',
    time: [3, '07:15'],
    note: 'Weg gesperrt, Warnschilder stehen.',
  },
  {
    order: 'thinning',
    author: 'jonas',
    time: [3, '15:10'],
    note: 'Gassen 1 und 2 fertig.',
    volumeM3: 965,
    voidReason: 'Komma vergessen, es sind 96,5 m³.',
  },
  {
    order: 'thinning',
    author: 'jonas',
    time: [3, '15:14'],
    note: 'Gassen 1 und 2 fertig.',
    volumeM3: 96.5,
    areaHa: 1.5,
  },
  {
    order: 'thinning',
    author: 'marek',
    time: [1, '15:52'],
    note: 'Unterhang gerückt. Am Bach ist der Boden zu weich.',
    volumeM3: 118,
    areaHa: 1.8,
  },
  {
    order: 'thinning',
    author: 'jonas',
    time: [0, '11:40'],
    note: 'Gassen 3 bis 5 fertig. Das Polter liegt am oberen Weg.',
    volumeM3: 45.5,
    areaHa: 0.7,
    photos: ['log-pile', 'skid-trail', 'marked-tree'],
    location,
  },
];

export async function loadProgress(context: DemoContext): Promise<void> {
  for (const { order, author, time, photos = [], voidReason, ...fields } of ENTRIES) {
    const client = context.clients[author];
    const { id } = await client.post<Schemas['ProgressEntry']>('/progress', {
      ...fields,
      id: crypto.randomUUID(),
      orderId: context.orderIds[order],
      photoUrls: await Promise.all(photos.map((name) => uploadDemoPhoto(context, author, name))),
      createdAt: getPastTime(context, time),
    });
    if (voidReason) await client.post(`/progress/${id}/void`, { reason: voidReason });
  }
}

export async function setFinalStatuses({ clients, orderIds }: DemoContext): Promise<void> {
  const { orders } = await clients.anna.get<Schemas['OrderDelta']>('/orders');
  await mapValues(DEMO_ORDERS, async ({ finalStatus }, name) => {
    const order = orders.find(({ id }) => id === orderIds[name]);
    if (!order || !finalStatus) return;
    await clients.anna.patch(`/orders/${order.id}`, {
      rev: order.rev,
      mutationId: crypto.randomUUID(),
      status: finalStatus,
    });
  });
}
