import { expect, test, type Phone } from './support';
import { pickOption } from './support/actionSheet';

const NEW_PASSWORD = 'Polterplatz-2027';
const INACTIVE_TEXT = 'Account inactive – contact your office';

async function changePassword(phone: Phone, currentPassword: string, newPassword: string) {
  await phone.openTab('Profile');
  await phone.page.getByRole('button', { name: 'Change password' }).click();
  await phone.page.getByLabel('Current password').fill(currentPassword);
  await phone.page.getByLabel('New password', { exact: true }).fill(newPassword);
  await phone.page.getByLabel('Repeat new password').fill(newPassword);
  await phone.page.getByRole('button', { name: 'Change password' }).click();
}

async function saveEmergencyContact(phone: Phone, text: string) {
  await phone.openTab('Profile');
  await phone.page.getByRole('button', { name: 'Emergency contact' }).click();
  await phone.page.getByLabel('Name and phone number').fill(text);
  await phone.page.getByRole('button', { name: 'Save' }).click();
  await expect(phone.getByText('Emergency contact saved')).toBeVisible();
}

async function openSignOutDialog(phone: Phone) {
  await phone.openTab('Profile');
  await phone.page.getByRole('button', { name: 'Sign out' }).click();
  return phone.page.getByRole('alertdialog');
}

async function signOut(phone: Phone) {
  const dialog = await openSignOutDialog(phone);
  await dialog.getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

async function requestResetLink(phone: Phone, email: string) {
  await phone.page.getByRole('button', { name: 'Forgot password' }).click();
  await phone.page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await phone.page.getByRole('button', { name: 'Send link' }).click();
  await expect(phone.getByText('Check your inbox')).toBeVisible();
}

test('a deactivated account sees "Account inactive" and loads no data', async ({
  office,
  phone,
  environment,
}) => {
  const user = await office.createUser({ active: false });
  await office.createOrder({ assignees: [user] });
  const requestedUrls = new Set<string>();
  phone.page.on('request', (request) => {
    if (request.url().startsWith(environment.apiUrl)) requestedUrls.add(request.url());
  });

  await phone.submitSignIn(user);

  await expect(phone.getByText(INACTIVE_TEXT)).toBeVisible();
  expect([...requestedUrls]).toEqual([`${environment.apiUrl}/auth/login`]);
});

test('a wrong password shows "Sign-in failed", also for a deactivated account', async ({
  office,
  phone,
}) => {
  const user = await office.createUser({ active: false });

  await phone.submitSignIn({ ...user, password: 'wrong-password-1' });

  await expect(phone.getByText('Sign-in failed')).toBeVisible();
});

test('the e-mail address is trimmed and case-insensitive', async ({ office, phone }) => {
  const user = await office.createUser();

  await phone.submitSignIn({ ...user, email: ` ${user.email.toUpperCase()} ` });

  await expect(phone.getByText(/^Good \w+, Jonas$/)).toBeVisible();
});

test('deactivation signs out and keeps unsent data until reactivation', async ({
  office,
  phone,
}) => {
  const user = await office.createUser();
  await phone.signIn(user);
  await phone.goOffline();
  await saveEmergencyContact(phone, 'Eva 0170 1');

  await office.updateUser(user, { active: false });
  await phone.goOnline();

  await expect(phone.getByText(INACTIVE_TEXT)).toBeVisible();
  await expect(phone.getByText('1 unsent entry is saved on this phone')).toBeVisible();
  await office.updateUser(user, { active: true });
  await phone.signIn(user);
  const api = await office.signInAs(user);
  expect(await api.get('/me')).toMatchObject({ emergencyContact: 'Eva 0170 1' });
});

test('signing out warns of unsent items, the running timer and the need for signal', async ({
  office,
  phone,
}) => {
  const user = await office.createUser();
  const order = await office.createOrder({ assignees: [user] });
  const api = await office.signInAs(user);
  await api.post('/time-entries', {
    id: crypto.randomUUID(),
    orderId: order.id,
    type: 'work',
    start: new Date().toISOString(),
    breakMin: 0,
  });
  await phone.signIn(user);
  await expect(phone.page.getByRole('button', { name: /^Stop/ }).first()).toBeVisible();
  await phone.goOffline();
  await saveEmergencyContact(phone, 'Eva 0170 1');

  const dialog = await openSignOutDialog(phone);

  await expect(dialog).toContainText('1 entry has not been sent');
  await expect(dialog).toContainText('Your timer is running');
  await expect(dialog).toContainText('Signing in again needs signal');
});

test("on a shared phone, one user's unsent data waits for that user", async ({ office, phone }) => {
  const jonas = await office.createUser();
  const lena = await office.createUser({ displayName: 'Lena Hoffmann' });
  await office.createOrder({ title: 'Only for Jonas', assignees: [jonas] });
  const [jonasApi, lenaApi] = await Promise.all([office.signInAs(jonas), office.signInAs(lena)]);
  await phone.signIn(jonas);
  await phone.goOffline();
  await saveEmergencyContact(phone, 'Eva 0170 1');
  await signOut(phone);
  await phone.goOnline();

  await phone.signIn(lena);

  await expect(phone.getByText('1 unsent entry of another account is on this phone')).toBeVisible();
  await expect(phone.getByText('Nothing due today')).toBeVisible();
  await phone.openTab('Profile');
  await expect(phone.page.getByText(/Only for Jonas|Eva 0170 1/)).toHaveCount(0);
  expect(await jonasApi.get('/me')).toMatchObject({ emergencyContact: null });
  expect(await lenaApi.get('/me')).toMatchObject({ emergencyContact: null });

  await signOut(phone);
  await phone.signIn(jonas);

  expect(await jonasApi.get('/me')).toMatchObject({ emergencyContact: 'Eva 0170 1' });
});

test('a language chosen offline applies at once, survives a restart and reaches the server', async ({
  office,
  phone,
}) => {
  const user = await office.createUser();
  await phone.signIn(user);
  await phone.goOffline();
  await phone.openTab('Profile');

  await phone.page.getByRole('button', { name: 'Language' }).click();
  await pickOption(phone.page, 'Deutsch');

  await expect(phone.getByText('Notfallkontakt')).toBeVisible();
  await phone.restart();
  await expect(phone.page.getByRole('tab', { name: 'Aufträge' })).toBeVisible();
  await phone.goOnline();
  await phone.waitUntilSynced();
  const api = await office.signInAs(user);
  expect(await api.get('/me')).toMatchObject({ language: 'de' });
});

test("the sign-in screen uses the device's language", async ({ openPhone }) => {
  const phone = await openPhone({ locale: 'de-AT' });

  await expect(phone.page.getByRole('button', { name: 'Anmelden' })).toBeVisible();
});

test('a 6-character password is refused with the rule text', async ({ office, phone }) => {
  const user = await office.createUser();
  await phone.signIn(user);

  await changePassword(phone, user.password, 'abc123');

  await expect(phone.page.getByRole('alert')).toHaveText(
    'The password needs at least 10 characters, including a letter and a digit',
  );
  await expect(office.signInAs(user)).resolves.toBeDefined();
});

test('a wrong current password is reported beside its field and keeps the session', async ({
  office,
  phone,
}) => {
  const user = await office.createUser();
  await phone.signIn(user);

  await changePassword(phone, 'wrong-password-1', NEW_PASSWORD);

  await expect(phone.page.getByRole('alert')).toHaveText('The current password is wrong');
  await phone.restart();
  await phone.waitUntilSynced();
});

test('a password change signs out the other phone, which needs the new password', async ({
  office,
  phone,
  openPhone,
}) => {
  const user = await office.createUser();
  const otherPhone = await openPhone();
  await phone.signIn(user);
  await otherPhone.signIn(user);

  await changePassword(phone, user.password, NEW_PASSWORD);

  await expect(phone.getByText('Password changed')).toBeVisible();
  await otherPhone.advanceClock(1);
  await expect(otherPhone.getByText(/Your session has ended/)).toBeVisible();
  await otherPhone.signIn({ ...user, password: NEW_PASSWORD });
  await phone.waitUntilSynced();
});

test('a reset link arrives by mail, sets a password for signing in, and works once', async ({
  office,
  phone,
  mailbox,
}) => {
  const user = await office.createUser();
  await requestResetLink(phone, user.email);
  const { link } = await mailbox.waitForMail(user.email);
  const resetPage = await phone.context.newPage();

  await resetPage.goto(link);
  await resetPage.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await resetPage.getByLabel('Repeat new password').fill(NEW_PASSWORD);
  await resetPage.getByRole('button', { name: 'Save password' }).click();

  await expect(resetPage.getByRole('heading', { name: 'Password saved' })).toBeVisible();
  await resetPage.goto(link);
  await expect(resetPage.getByText('This link is no longer valid')).toBeVisible();
  await resetPage.close();
  await phone.page.getByRole('button', { name: 'Back to sign-in' }).click();
  await phone.signIn({ ...user, password: NEW_PASSWORD });
});
