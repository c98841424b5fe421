import { expect, test } from './support';
import { pickOption } from './support/actionSheet';
import { addProgress, changeStatus, createOrder, openOrder } from './support/orders';

test('a worker assigned to 2 of 5 orders sees exactly those 2', async ({ office, phone }) => {
  const worker = await office.createUser();
  const colleague = await office.createUser({ displayName: 'Marek Wolski' });
  for (const number of [1, 2, 3, 4, 5]) {
    const assignees = [number <= 2 ? worker : colleague];
    await office.createOrder({ title: `Thinning ${number}`, assignees });
  }
  await phone.signIn(worker);

  await phone.openTab(/Orders/);

  await expect(phone.getByText(/^Thinning \d$/)).toHaveCount(2);
  await expect(phone.getByText(/^Thinning [12]$/)).toHaveCount(2);
});

test('the list keeps its rows when it is filtered right after each return', async ({
  office,
  phone,
}) => {
  const worker = await office.createUser();
  for (const letter of 'abcdefgh') {
    await office.createOrder({ title: `Thinning ${letter.repeat(5)}`, assignees: [worker] });
  }
  await phone.signIn(worker);
  await phone.openTab(/Orders/);

  for (const searchText of ['ccccc', 'Larch', 'ccccc', 'Larch', 'ccccc', 'Larch', 'Larch']) {
    await phone.getByText('Thinning aaaaa').click();
    await phone.getButton('Back').click();
    await phone.getField('Search number or title').fill(searchText);
    await phone.getField('Search number or title').fill('');
  }

  await expect(phone.getByText(/^Thinning/)).toHaveCount(8);
});

test('a worker has no New order button', async ({ office, phone }) => {
  const worker = await office.createUser();
  await office.createOrder({ assignees: [worker] });
  await phone.signIn(worker);

  await phone.openTab(/Orders/);

  await expect(phone.getField('Search number or title')).toBeVisible();
  await expect(phone.getButton('New order')).toHaveCount(0);
});

test("a lead's new order is open, has the source field and opens", async ({ office, phone }) => {
  const lead = await office.createUser({ role: 'lead', displayName: 'Anna Keller' });
  await phone.signIn(lead);

  await createOrder(phone, 'Windthrow salvage');

  await expect(phone.page.getByRole('heading', { name: 'Windthrow salvage' })).toBeVisible();
  await expect(phone.page.getByRole('heading', { name: /^F-\d{4}-\d{4}$/ })).toBeVisible();
  await expect(phone.getByText('Open', { exact: true })).toBeVisible();
  const { orders } = await (await office.signInAs(lead)).get('/orders');
  expect(orders).toMatchObject([{ status: 'open', source: 'field', assigneeIds: [lead.id] }]);
});

test('an order created offline syncs with its timer, progress and photos', async ({
  office,
  phone,
}) => {
  const lead = await office.createUser({ role: 'lead' });
  await phone.signIn(lead);
  await phone.goOffline();
  await createOrder(phone, 'Windthrow salvage');
  await expect(phone.page.getByRole('heading', { name: 'Number pending' })).toBeVisible();
  await addProgress(phone, { volume: '25', photoCount: 2 });
  await phone.getButton('Back').click();
  await phone.openTab(/Today/);
  await phone.getButton('Start timer for Windthrow salvage').click();
  await phone.getButton('Stop').waitFor();
  await phone.advanceClock(30);
  await phone.getButton('Stop').click();
  await expect(phone.getByText('Offline · 4')).toBeVisible();

  await phone.goOnline();
  await phone.waitUntilSynced();

  const [order] = (await (await office.signInAs(lead)).get('/orders')).orders;
  expect(order).toMatchObject({ status: 'in_progress', progressPct: 13 });
  expect(await office.listTimeEntries(lead)).toMatchObject([{ orderId: order.id }]);
  expect(await office.listProgress(order.id)).toMatchObject([
    { volumeM3: 25, photoUrls: [expect.any(String), expect.any(String)] },
  ]);
});

test("a user's own offline edits do not conflict with each other", async ({ office, phone }) => {
  const worker = await office.createUser();
  const order = await office.createOrder({ assignees: [worker], plannedVolumeM3: 200 });
  await phone.signIn(worker);
  await openOrder(phone);
  await phone.goOffline();
  await addProgress(phone, { volume: '29' });
  await phone.page.getByRole('tab', { name: 'Overview' }).click();
  await changeStatus(phone, 'Pause order');
  await changeStatus(phone, 'Resume order');
  await changeStatus(phone, 'Pause order');
  await expect(phone.getByText('Offline · 4')).toBeVisible();

  await phone.goOnline();
  await phone.waitUntilSynced();

  expect(await office.getOrder(order.id)).toMatchObject({ status: 'paused', progressPct: 15 });
  await expect(phone.getByText('Your change was not applied')).toHaveCount(0);
});

test("after a conflict the server's version wins and a notice names the change", async ({
  office,
  phone,
}) => {
  const worker = await office.createUser();
  const order = await office.createOrder({ assignees: [worker] });
  await phone.signIn(worker);
  await openOrder(phone);
  await phone.goOffline();
  await changeStatus(phone, 'Start order');
  await expect(phone.getByText('Offline · 1')).toBeVisible();
  await office.updateOrder(order, { title: 'Spruce thinning, upper slope' });

  await phone.goOnline();

  await expect(phone.getByText(/Not applied: Status: In progress/)).toBeVisible();
  await expect(phone.getByText('Spruce thinning, upper slope')).toBeVisible();
  await expect(phone.getByText('Open', { exact: true })).toBeVisible();
});

test('a change that lost a conflict can be applied again', async ({ office, phone }) => {
  const worker = await office.createUser();
  const order = await office.createOrder({ assignees: [worker] });
  await phone.signIn(worker);
  await openOrder(phone);
  await phone.goOffline();
  await changeStatus(phone, 'Start order');
  await office.updateOrder(order, { title: 'Spruce thinning, upper slope' });
  await phone.goOnline();

  await phone.getButton('Apply again').click();

  await expect.poll(() => office.getOrder(order.id)).toMatchObject({ status: 'in_progress' });
  await expect(phone.getByText('Your change was not applied')).toHaveCount(0);
});

test('an order that only an unsent timer has started can be paused', async ({ office, phone }) => {
  const worker = await office.createUser();
  const order = await office.createOrder({ assignees: [worker] });
  await phone.signIn(worker);
  await openOrder(phone);
  await phone.goOffline();
  await phone.getButton('Start timer').click();
  await phone.getButton('Stop timer').waitFor();
  await changeStatus(phone, 'Pause order');
  await phone.context.route('**/time-entries', (route) => route.abort());

  await phone.goOnline();

  await expect.poll(() => office.getOrder(order.id)).toMatchObject({ status: 'paused' });
});

test('an edit that is confirmed while the status picker is open causes no conflict', async ({
  office,
  phone,
}) => {
  const worker = await office.createUser();
  const order = await office.createOrder({ assignees: [worker] });
  await phone.signIn(worker);
  await openOrder(phone);
  const releaseEdits = await phone.holdRequests(`**/orders/${order.id}`);
  await changeStatus(phone, 'Start order');
  await phone.getByText('In progress', { exact: true }).waitFor();
  await phone.getButton('Change status').click();
  releaseEdits();
  await phone.page.getByText('Pending', { exact: true }).first().waitFor({ state: 'detached' });

  await pickOption(phone.page, 'Pause order');

  await expect.poll(() => office.getOrder(order.id)).toMatchObject({ status: 'paused' });
});

test('a colleague whom the lead adds to the crew gets the order', async ({
  office,
  phone,
  openPhone,
}) => {
  const lead = await office.createUser({ role: 'lead', displayName: 'Anna Keller' });
  const worker = await office.createUser();
  await office.createOrder({ assignees: [lead] });
  const workerPhone = await openPhone();
  await workerPhone.signIn(worker);
  await phone.signIn(lead);
  await openOrder(phone);

  await phone.getButton('Edit crew').click();
  await phone.page.getByRole('checkbox', { name: 'Jonas Becker' }).click();
  await phone.getButton('Save order').click();

  await expect(workerPhone.getByText('Spruce thinning')).toBeVisible();
});

test('a worker sets the percentage of an order without a plan', async ({ office, phone }) => {
  const worker = await office.createUser();
  const order = await office.createOrder({ assignees: [worker] });
  await phone.signIn(worker);
  await openOrder(phone);

  await phone.getButton('Set progress').click();
  await phone.page.getByRole('radio', { name: '50 %' }).click();
  await phone.getButton('5 % more').click();
  await phone.getButton('Save').click();

  await expect.poll(() => office.getOrder(order.id)).toMatchObject({ progressPct: 55 });
});
