import type { TFunction } from 'i18next';

import { addDays, getMonday, getWeekOfDate } from '@/domain/calendar';
import { getToday } from '@/scripts/lib/companyTime';

import type { Phone } from '../support';
import { pickOption } from '../support/actionSheet';
import { DEMO_ORDERS, DEMO_USERS, expect, test } from '../support/screenshots';
import { pickValue } from '../support/time';

const THINNING = DEMO_ORDERS.thinning.fields.title;
const LAST_FRIDAY = addDays(getMonday(getWeekOfDate(getToday())), -3);

async function openLastWeek(phone: Phone, t: TFunction): Promise<void> {
  await phone.openTab(t('common.tabs.time'));
  await phone.getButton(t('time.week.previous')).click();
}

const getEntryRow = (phone: Phone, interval: string) => phone.getButton(new RegExp(interval));

test('timer', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await capture('timer-continue');
  await phone.getButton(t('time.timer.continueWith', { activity: 'Harvester 1' })).click();
  await expect(phone.getButton(t('time.timer.stop'))).toBeVisible();
  await phone.goOffline();
  await phone.advanceClock(192);
  await capture('timer-running');
  await phone.getButton(t('time.timer.break')).click();
  await phone.advanceClock(12);
  await capture('timer-break');
  await phone.getButton(t('time.timer.resume')).click();
  await phone.advanceClock(16 * 60);
  await capture('timer-long');
  await phone.getButton(t('time.timer.stop')).click();
  await capture('timer-correction');
});

test('submitted week', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await openLastWeek(phone, t);
  await capture('time-week');
  await getEntryRow(phone, '06:30–16:15').scrollIntoViewIfNeeded();
  await capture('time-week-days');
  await getEntryRow(phone, '06:30–16:15').click();
  await capture('time-entry-read-only');
});

test('returned entry', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.lena);
  await openLastWeek(phone, t);
  await capture('time-week-returned');
  await getEntryRow(phone, '07:00–15:15').click();
  await capture('time-entry-returned');
});

test('new entry', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await phone.openTab(t('common.tabs.time'));
  await phone.getButton(t('time.week.add')).click();
  await capture('time-entry-new');
  await phone.getButton(t('time.form.enterDuration')).click();
  await capture('time-entry-duration');
  await phone.getButton(new RegExp(`^${t('time.form.order')}: `)).click();
  await expect(phone.page.getByRole('radio', { name: THINNING })).toBeVisible();
  await capture('time-entry-order');
  await phone.getButton(t('common.close')).click();
  await phone.getButton(t('common.back')).click();
  await capture('time-entry-discard');
});

test('split and submit', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.tom);
  await capture('dashboard-unsubmitted');
  await phone.goOffline();
  await openLastWeek(phone, t);
  await phone.getButton(t('time.week.add')).click();
  await phone.getButton(t('common.save')).click();
  await phone.getButton(t('time.week.add')).click();
  await pickValue(phone, t('time.form.date'), LAST_FRIDAY, t('common.done'));
  await pickValue(phone, t('time.form.start'), '08:00', t('common.done'));
  await pickValue(phone, t('time.form.end'), '14:00', t('common.done'));
  await phone.page.getByRole('radio', { name: t('time.types.machine') }).click();
  await pickOption(phone.page, 'Harvester 1');
  await phone.getButton(t('common.save')).click();
  await phone.getByText(t('errors.time_entry_overlap')).scrollIntoViewIfNeeded();
  await capture('time-entry-split');
  await phone.getButton(t('time.split.action')).click();
  await phone.advanceClock(1);
  await capture('time-week-pending');
  await phone.getButton(t('time.submit.action')).click();
  await capture('time-submit');
});

test('refused entry', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.tom);
  await phone.failRequests('**/time-entries', 409, 'time_entry_overlap');
  await phone.openTab(t('common.tabs.time'));
  await phone.getButton(t('time.week.add')).click();
  await phone.getButton(t('common.save')).click();
  await phone.advanceClock(1);
  await getEntryRow(phone, t('time.refused')).scrollIntoViewIfNeeded();
  await capture('time-week-refused');
  await getEntryRow(phone, t('time.refused')).click();
  await phone.getButton(t('common.discard')).scrollIntoViewIfNeeded();
  await capture('sync-refused');
  await phone.getButton(new RegExp(`^${t('common.edit')}`)).click();
  await capture('time-entry-refused');
});

test('empty and unloaded weeks', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.emil);
  await openLastWeek(phone, t);
  await capture('time-week-empty');
  await phone.goOffline();
  await phone.getButton(t('time.week.previous')).click();
  await phone.getButton(t('time.week.previous')).click();
  await capture('time-week-not-loaded');
});

test('week that is loading or fails to load', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.emil);
  await phone.failRequests('**/time-entries?*', 503, 'service_unavailable');
  const releaseRequests = await phone.holdRequests('**/time-entries?*');
  await openLastWeek(phone, t);
  await phone.getButton(t('time.week.previous')).click();
  await capture('time-week-loading');
  releaseRequests();
  await expect(phone.getButton(t('common.retry'))).toBeVisible();
  await capture('time-week-error');
});

test('team review without data', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.anna);
  await phone.openTab(t('common.tabs.time'));
  await phone.failRequests('**/team/time?*', 503, 'service_unavailable');
  await phone.getButton(t('time.week.next')).click();
  await phone.getButton(t('time.review.title')).click();
  await expect(phone.getButton(t('common.retry'))).toBeVisible();
  await capture('team-time-error');
  await phone.stubResponse('**/team/time?*', 200, []);
  await phone.getButton(t('common.retry')).click();
  await expect(phone.getByText(t('time.review.emptyTitle'))).toBeVisible();
  await capture('team-time-empty');
  await phone.context.unroute('**/team/time?*');
  await phone.goOffline();
  await phone.getButton(t('time.week.next')).click();
  await expect(phone.getByText(t('time.review.offlineHint'))).toBeVisible();
  await capture('team-time-never-loaded');
});

test('team review', async ({ phone, t, capture }) => {
  const { displayName } = DEMO_USERS.jonas;
  await phone.signIn(DEMO_USERS.anna);
  await openLastWeek(phone, t);
  await phone.getButton(t('time.review.title')).click();
  await expect(phone.getByText(displayName)).toBeVisible();
  await capture('team-time');
  await phone.getButton(new RegExp(`^${displayName}`)).click();
  await capture('team-time-entries');
  await phone.getButton(`${t('time.review.return')}: ${displayName}`).click();
  await capture('team-time-return');
  await phone.page.getByRole('dialog').getByRole('button').last().click();
  await capture('team-time-return-error');
  await phone.getButton(t('common.close')).click();
  await phone.getButton(new RegExp(`^${displayName}`)).click();
  await phone.goOffline();
  await capture('team-time-offline');
});
