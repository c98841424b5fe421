import { pickOption } from './actionSheet';
import type { Phone } from './phone';

export function getButton({ page }: Phone, name: string | RegExp) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function getField({ page }: Phone, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openOrder(phone: Phone, title = 'Spruce thinning'): Promise<void> {
  await phone.openTab(/Orders|Aufträge/);
  await phone.getByText(title, { exact: true }).click();
}

export async function openOrderTab({ page }: Phone, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** From the tab bar: creates an order and ends on its detail. */
export async function createOrder(phone: Phone, title: string): Promise<void> {
  await phone.openTab(/Orders/);
  await getButton(phone, 'New order').click();
  await getField(phone, 'Title').fill(title);
  await getField(phone, 'Client').fill('Town of Marburg');
  await getField(phone, 'Planned volume').fill('200');
  await getButton(phone, 'Save order').click();
}

/** From an order's detail: saves a progress entry and ends on the Progress tab. */
export async function addProgress(
  phone: Phone,
  { note = 'Skid trail 3 finished', volume = '', photoCount = 0 } = {},
): Promise<void> {
  await getButton(phone, 'Add progress').click();
  await getField(phone, 'Note').fill(note);
  await getField(phone, 'Volume done').fill(volume);
  if (photoCount > 0) await takePhotos(phone, photoCount);
  await getButton(phone, 'Save progress').click();
  await phone.page.getByRole('tab', { name: 'Progress', selected: true }).waitFor();
}

export async function takePhotos(phone: Phone, photoCount: number): Promise<void> {
  await getButton(phone, 'Camera').click();
  for (let count = 1; count <= photoCount; count++) {
    await getButton(phone, 'Take photo').click();
    await phone.page.getByText(new RegExp(`^${count} photos? taken$`)).waitFor();
  }
  await getButton(phone, 'Done').click();
}

export async function changeStatus(phone: Phone, action: string): Promise<void> {
  await getButton(phone, 'Change status').click();
  await pickOption(phone.page, action);
}
