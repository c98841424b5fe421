import { expect, type Page } from '@playwright/test';

/** Taps an option until the action sheet closes; the library ignores taps while it slides in. */
export async function pickOption(page: Page, name: string): Promise<void> {
  const option = page.getByRole('button', { name, exact: true }).last();
  const optionElement = await option.elementHandle();

  await expect(async () => {
    if (await optionElement?.isVisible()) await optionElement?.click({ timeout: 1000 });
    await optionElement?.waitForElementState('hidden', { timeout: 1000 });
  }).toPass();
}
