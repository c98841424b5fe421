import { pickOption } from './actionSheet';
import type { Phone } from './phone';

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
  await phone.getButton('New order').click();
  await phone.getField('Title').fill(title);
  await phone.getField('Client').fill('Town of Marburg');
  await phone.getField('Planned volume').fill('200');
  await phone.getButton('Save order').click();
}

/** From an order's detail: saves a progress entry and ends on the Progress tab. */
export async function addProgress(
  phone: Phone,
  { note = 'Skid trail 3 finished', volume = '', photoCount = 0 } = {},
): Promise<void> {
  await phone.getButton('Add progress').click();
  await phone.getField('Note').fill(note);
  await phone.getField('Volume done').fill(volume);
  if (photoCount > 0) await takePhotos(phone, photoCount);
  await phone.getButton('Save progress').click();
  await phone.page.getByRole('tab', { name: 'Progress', selected: true }).waitFor();
}

export async function takePhotos(phone: Phone, photoCount: number): Promise<void> {
  await phone.getButton('Camera').click();
  for (let count = 1; count <= photoCount; count++) {
    await phone.getButton('Take photo').click();
    await phone.page.getByText(new RegExp(`^${count} photos? taken$`)).waitFor();
  }
  await phone.getButton('Done').click();
}

export async function changeStatus(phone: Phone, action: string): Promise<void> {
  await phone.getButton('Change status').click();
  await pickOption(phone.page, action);
}
