import { addMinutes } from '@/domain/calendar';

import { expect, test } from './support';

test("an office order gets an offline timer's 30 minutes, exactly once", async ({
  office,
  phone,
}) => {
  const worker = await office.createUser();
  await phone.signIn(worker);

  const order = await test.step('the order appears in the open app within 5 s', async () => {
    const createdOrder = await office.createOrder({
      title: 'Spruce thinning',
      assignees: [worker],
    });
    await expect(phone.getByText('Spruce thinning')).toBeVisible({ timeout: 5_000 });
    return createdOrder;
  });

  await test.step('offline, the timer survives a restart and stops after 30 min', async () => {
    await phone.goOffline();
    // Times are whole minutes, so the steps below must not cross into the next one.
    await phone.setClock(new Date(addMinutes(Date.now(), 1)));
    await phone.page.getByRole('button', { name: /^Start timer for/ }).click();
    await expect(phone.getByText('Offline · 1')).toBeVisible();
    await phone.restart();
    await phone.advanceClock(30);
    await phone.page.getByRole('button', { name: 'Stop', exact: true }).click();
    await expect(phone.getByText('Offline · 2')).toBeVisible();
    expect(await office.listTimeEntries(worker)).toEqual([]);
  });

  await test.step('back online, the badge goes from Pending to Synced with no tap', async () => {
    const releaseRequests = await phone.holdRequests('**/time-entries');
    await phone.goOnline();
    await expect(phone.getByText('Pending 2')).toBeVisible();
    releaseRequests();
    await phone.waitUntilSynced();
  });

  expect(await office.listTimeEntries(worker)).toMatchObject([
    { orderId: order.id, durationMin: 30 },
  ]);
  expect(await office.getOrder(order.id)).toMatchObject({ status: 'in_progress' });
});
