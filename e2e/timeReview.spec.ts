import { expect, test } from './support';
import { createWorker, MONDAY, START_TIME, TUESDAY } from './support/time';

test.use({ startTime: START_TIME });

test('an entry goes from draft through returned to approved, live on both phones', async ({
  office,
  phone,
  openPhone,
}) => {
  const worker = await createWorker(office);
  const lead = await office.createUser({ role: 'lead', displayName: 'Anna Keller' });
  await worker.bookEntry(TUESDAY, '07:00', '15:30');
  const leadPhone = await openPhone({ time: START_TIME });
  await Promise.all([phone.signIn(worker.user), leadPhone.signIn(lead)]);
  await leadPhone.getButton(/^Team time/).click();
  await expect(leadPhone.getByText('Not submitted · 1')).toBeVisible();

  async function submitWeek() {
    await phone.getButton('Submit week').click();
    await phone.getButton('Submit').click();
    await expect(leadPhone.getByText('To review · 1')).toBeVisible();
  }

  await test.step('the worker submits', async () => {
    await phone.openTab('Time');
    await submitWeek();
    await phone.openTab('Today');
  });

  await test.step('the lead sees the hint and returns the entry with a comment', async () => {
    await expect(leadPhone.getByText('Tuesday: Break under 30 min')).toBeVisible();
    await leadPhone.getButton('Return: Jonas Becker').click();
    await leadPhone.page.getByLabel('What needs correcting?').fill('Your break is missing');
    await leadPhone.getButton('Return 1 entry').click();
  });

  await test.step('the worker reads the comment on the Dashboard, edits and resubmits', async () => {
    await phone.getButton(/Your break is missing/).click();
    await phone.getButton(/07:00–15:30/).click();
    await phone.page.getByRole('radio', { name: '30 min' }).click();
    await phone.getButton('Save').click();
    await submitWeek();
  });

  await leadPhone.getButton('Approve all: Jonas Becker').click();

  await expect(phone.getByText('Approved', { exact: true })).toBeVisible();
  expect(await worker.listEntries()).toMatchObject([{ status: 'approved', durationMin: 480 }]);
});

test("two taps from the Dashboard approve one person's previous week", async ({
  office,
  phone,
}) => {
  const worker = await createWorker(office);
  const entry = await worker.bookEntry('2026-11-13', '07:00', '12:00');
  await phone.signIn(await office.createUser({ role: 'lead', displayName: 'Anna Keller' }));
  await worker.submitEntries([entry], '2026-W46');

  await phone.getButton(/Week 46: 1 person to review/).click();
  await phone.getButton('Approve all: Jonas Becker').click();

  await expect.poll(worker.listEntries).toMatchObject([{ status: 'approved' }]);
});

test('a lead approves one entry and leaves the other waiting', async ({ office, phone }) => {
  const worker = await createWorker(office);
  await worker.submitEntries([
    await worker.bookEntry(MONDAY, '07:00', '12:00'),
    await worker.bookEntry(TUESDAY, '07:00', '12:00'),
  ]);
  await phone.signIn(await office.createUser({ role: 'lead', displayName: 'Anna Keller' }));

  await phone.getButton(/^Team time/).click();
  await phone.getButton(/^Jonas Becker/).click();
  await phone.getButton(/^Approve: Mon/).click();

  await expect
    .poll(worker.listEntries)
    .toMatchObject([{ status: 'approved' }, { status: 'submitted' }]);
});
