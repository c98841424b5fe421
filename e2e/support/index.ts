import { test as baseTest, type BrowserContextOptions, expect } from '@playwright/test';

import { type CommandResult, runCommand } from '@/scripts/lib/processes';
import { createCliCommand, getMailDirectory } from '@/scripts/lib/server';

import { createMailbox } from './mailbox';
import { createOffice, type Office } from './office';
import { Phone } from './phone';
import { servePreview } from './preview';
import { getTestEnvironment, type TestEnvironment } from './testEnvironment';

export { expect };
export type { Office, TestUser } from './office';
export type { Phone } from './phone';

type PhoneOptions = BrowserContextOptions & {
  /** Where the phone's clock starts. */
  time?: Date;
};

type Fixtures = {
  environment: TestEnvironment;
  /** Where a phone's clock starts by default; without it, at the real time. */
  startTime: Date | undefined;
  /** Runs on each new phone before the app opens. */
  preparePhone: (phone: Phone) => Promise<void>;
  /** Opens the app on a new phone. An error in its console fails the test. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  phone: Phone;
  office: Office;
  mailbox: ReturnType<typeof createMailbox>;
  /** Runs `waldtakt` with these arguments; paths must be absolute. */
  runCli: (...args: string[]) => Promise<CommandResult>;
};

export const test = baseTest.extend<Fixtures>({
  environment: ({}, use) => use(getTestEnvironment()),
  startTime: [undefined, { option: true }],
  preparePhone: ({}, use) => use(async () => {}),

  openPhone: async ({ browser, environment, startTime, preparePhone }, use) => {
    const phones: Phone[] = [];
    await use(async ({ time = startTime, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      await servePreview(context, environment.previewDirectory);
      const phone = new Phone(context, await context.newPage());
      phones.push(phone);
      await preparePhone(phone);
      await phone.start(time);
      return phone;
    });
    const errors = phones.flatMap((phone) => phone.errors);
    await Promise.all(phones.map((phone) => phone.context.close()));
    expect(errors, 'errors in the browser console').toEqual([]);
  },

  phone: async ({ openPhone }, use) => use(await openPhone()),
  office: async ({ environment }, use) => {
    const office = await createOffice(environment);
    await use(office);
    await office.deactivateMachines();
  },
  mailbox: ({ environment }, use) => use(createMailbox(getMailDirectory(environment.installation))),
  runCli: ({ environment }, use) =>
    use((...args) => runCommand(createCliCommand(environment.installation, args))),
});
