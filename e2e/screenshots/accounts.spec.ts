import type { Phone } from '../support';
import { DEMO_USERS, expect, test } from '../support/screenshots';

const pressButton = (phone: Phone, name: string) =>
  phone.page.getByRole('button', { name }).last().click();

test('sign-in and password reset', async ({ phone, t, capture }) => {
  await expect(phone.getByText(t('auth.tagline'))).toBeVisible();
  await capture('sign-in');
  await pressButton(phone, t('auth.signIn'));
  await capture('sign-in-errors');
  const releaseRequests = await phone.holdRequests('**/auth/login');
  await phone.submitSignIn(DEMO_USERS.paul);
  await capture('sign-in-busy');
  releaseRequests();
  await expect(phone.getByText(t('errors.inactive'))).toBeVisible();
  await capture('sign-in-inactive');
  await pressButton(phone, t('auth.forgotPassword'));
  await capture('forgot-password');
  await pressButton(phone, t('auth.sendLink'));
  await expect(phone.getByText(t('auth.resetSentTitle'))).toBeVisible();
  await capture('forgot-password-sent');
});

test('dashboard', async ({ phone, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await capture('dashboard');
});

test('dashboard with a returned entry', async ({ phone, capture }) => {
  await phone.signIn(DEMO_USERS.lena);
  await capture('dashboard-returned');
});

test('dashboard of a lead', async ({ phone, capture }) => {
  await phone.signIn(DEMO_USERS.anna);
  await capture('dashboard-lead');
});

test('dashboard without orders', async ({ phone, capture }) => {
  await phone.signIn(DEMO_USERS.emil);
  await capture('dashboard-empty');
});

test('dashboard before the first load', async ({ phone, t, capture }) => {
  await phone.holdRequests('**/orders');
  await phone.submitSignIn(DEMO_USERS.jonas);
  await expect(phone.getByText(t('dashboard.ordersToday'))).toBeVisible();
  await capture('dashboard-loading');
  await phone.goOffline();
  await expect(phone.getByText(t('common.notLoadedHint'))).toBeVisible();
  await capture('dashboard-never-loaded');
});

test('profile', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await phone.openTab(t('common.tabs.profile'));
  await capture('profile');
  await pressButton(phone, t('profile.diagnostics.subtitle'));
  await capture('diagnostics');
  await pressButton(phone, t('common.back'));
  await pressButton(phone, t('profile.changePassword'));
  await phone.page.getByLabel(t('profile.newPassword'), { exact: true }).fill('abc123');
  await pressButton(phone, t('profile.changePassword'));
  await capture('change-password-errors');
  await pressButton(phone, t('common.back'));
  await capture('discard-input');
  await pressButton(phone, t('common.discard'));
  await pressButton(phone, t('profile.language'));
  await capture('language');
});

test('profile offline, and signing out with an unsent change', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await phone.goOffline();
  await phone.openTab(t('common.tabs.profile'));
  await pressButton(phone, t('profile.diagnostics.subtitle'));
  await capture('diagnostics-offline');
  await pressButton(phone, t('common.back'));
  await pressButton(phone, t('profile.changePassword'));
  await capture('change-password-offline');
  await pressButton(phone, t('common.back'));
  await pressButton(phone, t('profile.emergencyContact'));
  await phone.getField(t('profile.emergencyContactField')).fill('Eva Becker, 0151 0000009');
  await capture('emergency-contact');
  await pressButton(phone, t('common.save'));
  await capture('profile-toast');
  await pressButton(phone, t('profile.signOut'));
  await capture('sign-out');
  await pressButton(phone, t('profile.signOut'));
  await expect(phone.getByText(t('sync.otherUsersHint'))).toBeVisible();
  await capture('sign-in-unsent');
});

test('crash', async ({ phone, t, capture }) => {
  // The Dashboard throws when the list of machines is not an array.
  await phone.stubResponse('**/machines', 200, {});
  await phone.submitSignIn(DEMO_USERS.jonas);
  await expect(phone.getByText(t('common.crashTitle'))).toBeVisible();
  await capture('crash');
  expect(phone.errors.splice(0).join()).toContain('TypeError');
});
