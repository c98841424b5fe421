import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

type SavedMail = { recipients: string[]; subject: string; text: string };
type Mail = SavedMail & { link: string | undefined };

/** Reads what dev/mail_sink.py received. */
export function createMailbox(mailDirectory: string) {
  /** Returns the mails to `recipient`, oldest first. */
  async function listMails(recipient: string): Promise<Mail[]> {
    const fileNames = (await readdir(mailDirectory))
      .filter((name) => name.endsWith('.json'))
      .sort();
    const mails: SavedMail[] = await Promise.all(
      fileNames.map(async (name) =>
        JSON.parse(await readFile(path.join(mailDirectory, name), 'utf8')),
      ),
    );
    return mails
      .filter((mail) => mail.recipients.includes(recipient))
      .map((mail) => ({ ...mail, link: /https?:\/\/\S+/.exec(mail.text)?.[0] }));
  }

  /** Waits for the mail with the zero-based `index` among those to `recipient`. */
  async function waitForMail(recipient: string, index = 0): Promise<Mail> {
    const findMail = async () => (await listMails(recipient))[index];
    await expect
      .poll(findMail, { message: `mail ${index} to ${recipient}`, timeout: 30_000 })
      .toBeDefined();
    return (await findMail()) as Mail;
  }

  return { listMails, waitForMail };
}
