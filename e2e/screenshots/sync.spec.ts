import type { TFunction } from 'i18next';

import type { Phone } from '../support';
import { DEMO_USERS, expect, test } from '../support/screenshots';

/** Queues two items: a timer's start, and its stop 95 min later. */
async function runTimerOffline(phone: Phone, t: TFunction): Promise<void> {
  await phone.goOffline();
  await phone.getButton(t('time.timer.continueWith', { activity: 'Harvester 1' })).click();
  await expect(phone.getButton(t('time.timer.stop'))).toBeVisible();
  await phone.advanceClock(95);
  await phone.getButton(t('time.timer.stop')).click();
  await expect(phone.getByText(t('time.timer.continue'))).toBeVisible();
  // Ends the toast.
  await phone.advanceClock(1);
}

test('synced, waiting and unconfirmed items', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await phone.getButton(t('sync.badge.synced')).click();
  await capture('sync-synced');
  await phone.getButton(t('common.back')).click();
  await runTimerOffline(phone, t);
  await phone.getButton(/^Offline/).click();
  await capture('sync-waiting');
  await phone.failRequests('**/time-entries', 503, 'service_unavailable');
  await phone.goOnline();
  await phone.getByText(t('errors.service_unavailable')).last().scrollIntoViewIfNeeded();
  await capture('sync-retry');
});

test('refused item with a dependent one', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await runTimerOffline(phone, t);
  await phone.failRequests('**/time-entries', 409, 'timer_already_running');
  await phone.goOnline();
  await expect(phone.getByText(t('dashboard.refusedHint'))).toBeVisible();
  await capture('dashboard-refused');
  await phone.getByText(t('dashboard.refusedHint')).click();
  await capture('sync-refused-timer');
  await phone.getButton(t('common.discard')).click();
  await capture('sync-discard');
});

test('conflict notice', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await runTimerOffline(phone, t);
  await phone.failRequests('**/time-entries/*/stop', 409, 'timer_already_stopped');
  await phone.goOnline();
  const banner = phone.getByText(t('dashboard.notices', { count: 1 }));
  await expect(banner).toBeVisible();
  await capture('dashboard-notice');
  await banner.click();
  await phone.getButton(t('sync.dismissNotice')).scrollIntoViewIfNeeded();
  await capture('sync-notice');
});
