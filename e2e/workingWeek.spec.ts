import { readFile } from 'node:fs/promises';

import { toCompanyDate } from '@/scripts/lib/companyTime';

import { expect, test } from './support';
import { pickOption } from './support/actionSheet';
import { createWorker, MONDAY, pickValue, TODAY, TUESDAY } from './support/time';

const THURSDAY = '2026-11-19';
const FRIDAY = '2026-11-20';
const NEXT_MONDAY = '2026-11-23';

async function readExportedDurations(path: string, personnelNumber: string): Promise<number[]> {
  const lines = (await readFile(path, 'utf8')).split('\n');
  const [header, ...rows] = lines.map((line) => line.split(';'));
  return rows
    .filter((row) => row[header.indexOf('personnelNumber')] === personnelNumber)
    .map((row) => Number(row[header.indexOf('durationMin')]));
}

test.use({ startTime: toCompanyDate(MONDAY, '06:00') });

test("an operator's week without signal reaches the time export to the minute", async ({
  office,
  phone,
  openPhone,
  runCli,
}, testInfo) => {
  test.slow();
  const worker = await createWorker(office);
  await office.updateOrder(worker.order, { dueDate: MONDAY });
  const machine = await office.createMachine();
  const lead = await office.createUser({ role: 'lead', displayName: 'Anna Keller' });
  await phone.signIn(worker.user);
  await phone.goOffline();

  async function restartAt(date: string, time: string) {
    await phone.setClock(toCompanyDate(date, time));
    await phone.restart();
  }

  /** Restarts the app before the tap, and waits until the tap's item is stored. */
  async function tapAt(date: string, time: string, button: string | RegExp) {
    await restartAt(date, time);
    const badge = phone.getButton(/^Offline/);
    const previousLabel = await badge.innerText();
    await phone.getButton(button).click();
    await expect(badge).not.toHaveText(previousLabel, { useInnerText: true });
  }

  await test.step('Monday: 30 min of work, then 495 min on the machine with a break', async () => {
    await tapAt(MONDAY, '06:30', /^Start timer for/);
    await restartAt(MONDAY, '07:00');
    await phone.getButton('Work, change').click();
    await pickOption(phone.page, machine.name);
    await expect(phone.getByText('Timer switched, 0:30 h booked')).toBeVisible();
    await tapAt(MONDAY, '12:00', 'Break');
    await tapAt(MONDAY, '12:45', 'Resume');
    await tapAt(MONDAY, '16:00', 'Stop');
  });

  await test.step('Tuesday: the same day again', async () => {
    await restartAt(TUESDAY, '17:00');
    await phone.openTab('Time');
    await phone.getButton('Add time').click();
    await phone.getButton(/^Book the same as Monday/).click();
    await expect(phone.getByText('8:45 h saved')).toBeVisible();
  });

  await test.step('Wednesday: a timer that is stopped on Friday and corrected to 555 min', async () => {
    await tapAt(TODAY, '06:00', `Start timer: ${machine.name}`);
    await restartAt(FRIDAY, '06:00');
    await phone.getButton('Stop').click();
    await pickValue(phone, 'End', '16:00');
    await phone.page.getByRole('radio', { name: '45 min' }).click();
    await phone.getButton('Stop and save').click();
    await expect(phone.getByText('9:15 h booked')).toBeVisible();
  });

  await test.step('Thursday: entered afterwards, and also booked on another device', async () => {
    await phone.openTab('Time');
    await phone.getButton('Add time').click();
    await pickValue(phone, 'Date', THURSDAY);
    await phone.getButton('Save').click();
    await expect(phone.page.getByLabel('Total: 36:00')).toBeVisible();
    await worker.bookEntry(THURSDAY, '15:00', '17:00');
  });

  await test.step('next Monday: submitted offline, refused, corrected and submitted again', async () => {
    await restartAt(NEXT_MONDAY, '06:00');
    await phone.getButton(/^Week 47 is not submitted yet/).click();
    await phone.getButton('Submit week').click();
    await phone.getButton('Submit').click();
    await phone.goOnline();
    await phone.getButton(/Not booked/).click();
    await phone.getButton('Edit').click();
    await pickValue(phone, 'End', '15:00');
    await phone.getButton('Save').click();
    await phone.waitUntilSynced();
    await phone.getButton('Back').click();
    await phone.getButton('Submit week').click();
    await expect(phone.getByText(/^1 entry, 2:00 h in total/)).toBeVisible();
    await phone.getButton('Submit').click();
    await expect(phone.page.getByLabel('Total: 37:00')).toBeVisible();
  });

  await test.step('the lead approves', async () => {
    const leadPhone = await openPhone({ time: toCompanyDate(NEXT_MONDAY, '07:00') });
    await leadPhone.signIn(lead);
    await leadPhone.getButton(/Week 47: 1 person to review/).click();
    await leadPhone.getButton('Approve all: Jonas Becker').click();
    await expect(leadPhone.getByText('37:00 h approved for Jonas')).toBeVisible();
  });

  const outputPath = testInfo.outputPath('time.csv');
  await runCli('export', 'time', '--month', '2026-11', '--output', outputPath);

  const durations = await readExportedDurations(outputPath, worker.user.personnelNumber);
  expect(durations).toEqual([30, 495, 30, 495, 555, 495, 120]);
});
