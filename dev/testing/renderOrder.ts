import { act, fireEvent, screen } from '@testing-library/react-native';

import type { OutboxItem } from '@/types/outbox';

import { pressButton } from './interactions';
import type { TestPhone } from './phone';
import { renderApp } from './renderApp';

export async function pressTab(name: string | RegExp): Promise<void> {
  const tab = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(tab));
}

/** Syncs `phone`, takes it offline so that writes stay in the outbox, and opens the order list. */
export async function renderOrderList(phone: TestPhone): Promise<void> {
  if (!phone.services.session.store.getState().user) await phone.signIn();
  phone.goOffline();
  await renderApp(phone);
  await pressButton(/^Orders/);
}

export async function renderOrderDetail(phone: TestPhone): Promise<void> {
  await renderOrderList(phone);
  await pressButton(/Spruce thinning/);
}

export function getOutboxItems(phone: TestPhone): OutboxItem[] {
  return phone.getUser().outbox.store.getState().items;
}
