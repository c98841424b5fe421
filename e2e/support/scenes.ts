import type { TFunction } from 'i18next';

import { DEMO_POSITION, type DEMO_ORDERS } from '@/dev/demo/orders';
import type { OrderTab } from '@/types/routes/orders';

import { openOrder, openOrderTab } from './orders';
import type { Phone } from './phone';

type DemoOrder = (typeof DEMO_ORDERS)[keyof typeof DEMO_ORDERS];

/** From the tab bar. The search brings the order into view at any text size. */
export async function openDemoOrder(
  phone: Phone,
  t: TFunction,
  { fields: { title } }: DemoOrder,
  tab: OrderTab = 'overview',
): Promise<void> {
  await phone.openTab(t('common.tabs.orders'));
  await phone.getField(t('orders.search')).fill(title);
  await openOrder(phone, title);
  await openOrderTab(phone, t(`orders.tabs.${tab}`));
}

export async function grantDemoPosition({ context }: Phone): Promise<void> {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(DEMO_POSITION);
}

/** Scrolls the screen or sheet under the pointer down by `distance` px, by default to its end. */
export async function scrollDown({ page }: Phone, distance = 5000): Promise<void> {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, distance);
}
