import { toCompanyDate } from '@/scripts/lib/companyTime';

import { expect, test } from './support';
import { createWorker, pickValue, START_TIME, TODAY, TUESDAY } from './support/time';

test.use({ startTime: START_TIME });

test('a timer of 30 min books a draft Work entry and starts the open order', async ({
  office,
  phone,
}) => {
  const worker = await createWorker(office);
  await phone.signIn(worker.user);

  await phone.setClock(START_TIME);
  await phone.getButton('Start timer for Spruce thinning').click();
  await expect(phone.getByText('since 16:00')).toBeVisible();
  await phone.setClock(toCompanyDate(TODAY, '16:30'));
  await phone.getButton('Stop').click();

  await expect
    .poll(worker.listEntries)
    .toMatchObject([{ type: 'work', status: 'draft', durationMin: 30 }]);
  await expect(phone.getByText('In progress')).toBeVisible();
  expect(await office.getOrder(worker.order.id)).toMatchObject({ status: 'in_progress' });
});

test("one tap on the Dashboard starts the last order's timer, and one stops it", async ({
  office,
  phone,
}) => {
  const worker = await createWorker(office);
  await worker.bookEntry(TUESDAY, '07:00', '12:00');
  await phone.signIn(worker.user);

  await phone.setClock(START_TIME);
  await phone.getButton('Start timer: Work').click();
  await phone.setClock(toCompanyDate(TODAY, '17:00'));
  await phone.getButton('Stop').click();

  await expect
    .poll(worker.listEntries)
    .toMatchObject([{ durationMin: 300 }, { orderId: worker.order.id, durationMin: 60 }]);
});

test('a double tap on Start leaves one running timer', async ({ office, phone }) => {
  const worker = await createWorker(office);
  const machine = await office.createMachine();
  await worker.bookEntry(TUESDAY, '07:00', '12:00', { type: 'machine', machineId: machine.id });
  await phone.signIn(worker.user);

  // Stop appears where this button is.
  await phone.getButton(`Start timer: ${machine.name}`).dblclick({ delay: 60 });

  await expect
    .poll(() => worker.api.get('/time-entries/running'))
    .toMatchObject({ machineId: machine.id });
  await expect(phone.getButton('Stop')).toBeVisible();
});

test('a break and a switch to another order book every minute once', async ({ office, phone }) => {
  const worker = await createWorker(office);
  const planting = await office.createOrder({
    title: 'Oak planting',
    dueDate: TODAY,
    assignees: [worker.user],
  });
  await worker.bookEntry(TODAY, '07:00', null);
  await phone.signIn(worker.user);
  await phone.goOffline();

  for (const [time, name] of [
    ['09:00', 'Break'],
    ['09:30', 'Resume'],
    ['12:00', 'Start timer for Oak planting'],
    ['14:00', 'Stop'],
  ]) {
    await phone.setClock(toCompanyDate(TODAY, time));
    await phone.getButton(name).click();
  }
  await phone.goOnline();

  await expect.poll(worker.listEntries).toMatchObject([
    { orderId: worker.order.id, durationMin: 270, breakMin: 30 },
    { orderId: planting.id, durationMin: 120 },
  ]);
});

test('a timer left running since Friday 06:00 is corrected to 555 min', async ({
  office,
  phone,
}) => {
  const worker = await createWorker(office);
  await worker.bookEntry('2026-11-13', '06:00', null);
  await phone.signIn(worker.user);
  await expect(phone.getByText('Running for over 12 hours')).toBeVisible();

  await phone.getButton('Stop').click();
  await pickValue(phone, 'End', '16:00');
  await phone.page.getByRole('radio', { name: '45 min' }).click();
  await phone.getButton('Stop and save').click();

  await expect.poll(worker.listEntries).toMatchObject([{ durationMin: 555 }]);
});

test('stopping a timer that another device has stopped becomes a notice with the values', async ({
  office,
  phone,
}) => {
  const worker = await createWorker(office);
  const timer = await worker.bookEntry(TODAY, '07:00', null);
  await phone.signIn(worker.user);
  await phone.goOffline();
  const stop = { mutationId: crypto.randomUUID(), end: toCompanyDate(TODAY, '12:00'), breakMin: 0 };
  await worker.api.post(`/time-entries/${timer.id}/stop`, stop);

  await phone.setClock(START_TIME);
  await phone.getButton('Stop').click();
  await phone.goOnline();
  await phone.waitUntilSynced();
  await phone.getButton('Synced').click();

  await expect(phone.getByText(/07:00–16:00 · 9:00\sh/)).toBeVisible();
  expect(await worker.listEntries()).toMatchObject([{ durationMin: 300 }]);
});

test("an offline timer that another device's timer displaces is saved as an entry", async ({
  office,
  phone,
}) => {
  const worker = await createWorker(office);
  await phone.signIn(worker.user);
  await phone.goOffline();
  for (const [time, name] of [
    ['07:00', 'Start timer for Spruce thinning'],
    ['09:00', 'Break'],
    ['09:30', 'Resume'],
    ['12:00', 'Stop'],
  ]) {
    await phone.setClock(toCompanyDate(TODAY, time));
    await phone.getButton(name).click();
  }
  const otherTimer = await worker.bookEntry(TODAY, '13:00', null);

  await phone.goOnline();
  await phone.getButton('Pending 4').click();
  await phone.getButton(/^Edit/).click();
  await phone.getButton('Save').click();
  await phone.waitUntilSynced();

  expect(await worker.listEntries()).toContainEqual(
    expect.objectContaining({ durationMin: 270, breakMin: 30 }),
  );
  expect(await worker.api.get('/time-entries/running')).toMatchObject({ id: otherTimer.id });
});

test('a refused stop is corrected from the Sync screen', async ({ office, phone }) => {
  const worker = await createWorker(office);
  await worker.bookEntry(TODAY, '07:00', null);
  await phone.signIn(worker.user);
  await phone.goOffline();
  await worker.bookEntry(TODAY, '15:00', '17:00');
  await phone.getButton('Stop').click();

  await phone.goOnline();
  await phone.getButton('Pending 1').click();
  await phone.getButton(/^Edit/).click();
  await pickValue(phone, 'End', '15:00');
  await phone.getButton('Save').click();
  await phone.waitUntilSynced();

  expect(await worker.listEntries()).toMatchObject([{ durationMin: 480 }, { durationMin: 120 }]);
});
