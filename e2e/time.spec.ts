import { toCompanyDate } from '@/scripts/lib/companyTime';

import { expect, test } from './support';
import { pickOption } from './support/actionSheet';
import { createWorker, MONDAY, pickValue, START_TIME, TODAY, TUESDAY } from './support/time';

test.use({ startTime: START_TIME });

test('an entry from 11:00 to 13:00 is refused beside one from 08:00 to 12:00', async ({
  office,
  phone,
}) => {
  const worker = await createWorker(office);
  await worker.bookEntry(TODAY, '08:00', '12:00');
  await phone.signIn(worker.user);

  await phone.openTab('Time');
  await phone.getButton('Add time').click();
  await pickValue(phone, 'Start', '11:00');
  await pickValue(phone, 'End', '13:00');
  await phone.getButton('Save').click();

  await expect(phone.getByText('Overlaps an existing entry')).toBeVisible();
  await expect(phone.getButton('End: 13:00')).toBeVisible();
  expect(await worker.listEntries()).toHaveLength(1);
});

test('a submitted entry has only read-only fields', async ({ office, phone }) => {
  const worker = await createWorker(office);
  await worker.submitEntries([await worker.bookEntry(TODAY, '08:00', '12:00')]);
  await phone.signIn(worker.user);

  await phone.openTab('Time');
  await phone.getButton(/08:00–12:00/).click();

  for (const label of ['Date', 'Start', 'End', 'Order']) {
    await expect(phone.getButton(new RegExp(`^${label}: `))).toBeDisabled();
  }
  await expect(phone.page.getByRole('radio', { name: 'Machine' })).toBeDisabled();
  await expect(phone.page.getByRole('textbox', { name: 'Break' })).not.toBeEditable();
  await expect(phone.getButton(/^(Save|Delete)$/)).toHaveCount(0);
});

test('five days booked and submitted offline arrive as 2,400 submitted minutes', async ({
  office,
  phone,
}) => {
  const worker = await createWorker(office);
  await worker.bookEntry('2026-11-13', '07:00', '15:30', { breakMin: 30 });
  await phone.signIn(worker.user);
  await phone.goOffline();

  await phone.openTab('Time');
  for (const day of [16, 17, 18, 19, 20]) {
    await phone.getButton('Add time').click();
    await pickValue(phone, 'Date', `2026-11-${day}`);
    await pickValue(phone, 'Start', '07:00');
    await pickValue(phone, 'End', '15:30');
    await phone.page.getByRole('radio', { name: '30 min' }).click();
    await phone.getButton('Save').click();
  }
  await phone.getButton('Submit week').click();
  await phone.getButton('Submit').click();
  await expect(phone.getByText('Submitted', { exact: true })).toHaveCount(5);
  await phone.restart();
  await phone.goOnline();
  await phone.waitUntilSynced();

  const submittedEntries = (await worker.listEntries()).filter(
    ({ status }) => status === 'submitted',
  );
  expect(submittedEntries.map(({ durationMin }) => durationMin)).toEqual([480, 480, 480, 480, 480]);
});

test('machine time inside a work entry splits it and keeps the break once', async ({
  office,
  phone,
}) => {
  const worker = await createWorker(office);
  const machine = await office.createMachine();
  await worker.bookEntry(TODAY, '06:00', '16:00', { breakMin: 45 });
  await phone.signIn(worker.user);

  await phone.openTab('Time');
  await phone.getButton('Add time').click();
  await pickValue(phone, 'Start', '07:00');
  await pickValue(phone, 'End', '15:00');
  await phone.page.getByRole('radio', { name: 'Machine' }).click();
  await pickOption(phone.page, machine.name);
  await phone.getButton('Save').click();
  await phone.getButton('Split and save').click();

  await expect.poll(worker.listEntries).toMatchObject([
    { type: 'work', durationMin: 60 },
    { type: 'machine', durationMin: 435, breakMin: 45 },
    { type: 'work', durationMin: 60 },
  ]);
});

test('an edit moves an entry to another week, where it counts once', async ({ office, phone }) => {
  const worker = await createWorker(office);
  await worker.bookEntry(MONDAY, '08:00', '12:00');
  await phone.signIn(worker.user);

  await phone.openTab('Time');
  await phone.getButton(/08:00–12:00/).click();
  await pickValue(phone, 'Date', '2026-10-02');
  await phone.getButton('Save').click();
  await expect(phone.getByText('Week 40', { exact: true })).toBeVisible();
  await phone.waitUntilSynced();

  await expect(phone.page.getByLabel('Total: 4:00')).toBeVisible();
  await phone.getButton('Back to this week').click();
  await expect(phone.getByText('No time in this week')).toBeVisible();
});

test('a refused entry is corrected from the Sync screen and then submitted', async ({
  office,
  phone,
}) => {
  const worker = await createWorker(office);
  await worker.bookEntry(TUESDAY, '08:00', '12:00');
  await phone.signIn(worker.user);
  await phone.goOffline();
  await phone.openTab('Time');
  await phone.getButton('Add time').click();
  await phone.getButton('Save').click();
  await phone.getButton('Submit week').click();
  await phone.getButton('Submit').click();
  await worker.bookEntry(TODAY, '11:00', '13:00');

  await phone.goOnline();
  await phone.getButton(/Not booked/).click();
  await phone.getButton(/^Edit/).click();
  await expect(phone.getByText('Overlaps an existing entry')).toBeVisible();
  await pickValue(phone, 'End', '11:00');
  await phone.getButton('Save').click();
  await phone.waitUntilSynced();

  expect(await worker.listEntries()).toMatchObject([
    { durationMin: 240, status: 'submitted' },
    { durationMin: 180, status: 'submitted' },
    { durationMin: 120, status: 'draft' },
  ]);
});

test.describe('from the Dashboard', () => {
  test('three taps book a day like the previous one', async ({ office, phone }) => {
    const worker = await createWorker(office);
    await worker.bookEntry(TUESDAY, '07:00', '15:30', { breakMin: 30 });
    await phone.signIn(worker.user);

    await phone.openTab('Time');
    await phone.getButton('Add time').click();
    await phone.getButton('Save').click();

    await expect
      .poll(worker.listEntries)
      .toMatchObject([{ durationMin: 480 }, { durationMin: 480 }]);
    const [, copy] = await worker.listEntries();
    expect(new Date(copy.start)).toEqual(toCompanyDate(TODAY, '07:00'));
  });

  test('three taps book a day like a previous one with several entries', async ({
    office,
    phone,
  }) => {
    const worker = await createWorker(office);
    await worker.bookEntry(TUESDAY, '07:00', '12:00');
    await worker.bookEntry(TUESDAY, '12:30', '15:30');
    await phone.signIn(worker.user);

    await phone.openTab('Time');
    await phone.getButton('Add time').click();
    await phone.getButton(/^Book the same as Tuesday/).click();

    await expect
      .poll(worker.listEntries)
      .toMatchObject([300, 180, 300, 180].map((durationMin) => ({ durationMin })));
  });

  test('three taps submit the week', async ({ office, phone }) => {
    const worker = await createWorker(office);
    await worker.bookEntry(TUESDAY, '07:00', '12:00');
    await phone.signIn(worker.user);

    await phone.openTab('Time');
    await phone.getButton('Submit week').click();
    await phone.getButton('Submit').click();

    await expect.poll(worker.listEntries).toMatchObject([{ status: 'submitted' }]);
  });
});
