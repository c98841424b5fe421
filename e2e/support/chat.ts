import type { Office, TestUser } from './office';
import type { Phone } from './phone';

/** From the tab bar. */
export async function openChat(phone: Phone, title: string): Promise<void> {
  await phone.openTab(/Chats/);
  await phone.getByText(title, { exact: true }).click();
}

export async function sendMessage(phone: Phone, text: string): Promise<void> {
  await phone.getField('Message').fill(text);
  await phone.getButton('Send').click();
}

/** Sends `texts` in order as `user`, without the app. */
export async function postMessages(
  office: Office,
  user: TestUser,
  conversationId: string,
  texts: string[],
): Promise<void> {
  const api = await office.signInAs(user);
  for (const text of texts) {
    const sentAt = new Date().toISOString();
    await api.emitEvent('message:send', { id: crypto.randomUUID(), conversationId, text, sentAt });
  }
}
