import type { TFunction } from 'i18next';

import { addDays, getMonday, getWeekOfDate } from '@/domain/calendar';
import { getToday } from '@/scripts/lib/companyTime';

import type { Phone } from '../support';
import { pickOption } from '../support/actionSheet';
import { DEMO_ORDERS, DEMO_USERS, expect, test } from '../support/screenshots';
import { getButton, pickValue } from '../support/time';

const THINNING = DEMO_ORDERS.thinning.fields.title;
const LAST_FRIDAY = addDays(getMonday(getWeekOfDate(getToday())), -3);

async function openLastWeek(phone: Phone, t: TFunction): Promise<void> {
  await phone.openTab(t('common.tabs.time'));
  await getButton(phone, t('time.week.previous')).click();
}

const getEntryRow = (phone: Phone, interval: string) => getButton(phone, new RegExp(interval));

test('timer', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.jonas);
  await capture('timer-continue');
  await getButton(phone, t('time.timer.continueWith', { activity: 'Harvester 1' })).click();
  await expect(getButton(phone, t('time.timer.stop'))).toBeVisible();
  await phone.goOffline();
  await phone.advanceClock(192);
  await capture('timer-running');
  await getButton(phone, t('time.timer.break')).click();
  await phone.advanceClock(12);
  await capture('timer-break');
  await getButton(phone, t('time.timer.resume')).click();
  await phone.advanceClock(16 * 60);
  await capture('timer-long');
  await getButton(phone, t('time.timer.stop')).click();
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
  await getButton(phone, t('time.week.add')).click();
  await capture('time-entry-new');
  await getButton(phone, t('time.form.enterDuration')).click();
  await capture('time-entry-duration');
  await getButton(phone, new RegExp(`^${t('time.form.order')}: `)).click();
  await expect(phone.page.getByRole('radio', { name: THINNING })).toBeVisible();
  await capture('time-entry-order');
});

test('split and submit', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.tom);
  await phone.goOffline();
  await openLastWeek(phone, t);
  await getButton(phone, t('time.week.add')).click();
  await getButton(phone, t('common.save')).click();
  await getButton(phone, t('time.week.add')).click();
  await pickValue(phone, t('time.form.date'), LAST_FRIDAY, t('common.done'));
  await pickValue(phone, t('time.form.start'), '08:00', t('common.done'));
  await pickValue(phone, t('time.form.end'), '14:00', t('common.done'));
  await phone.page.getByRole('radio', { name: t('time.types.machine') }).click();
  await pickOption(phone.page, 'Harvester 1');
  await getButton(phone, t('common.save')).click();
  await phone.getByText(t('errors.time_entry_overlap')).scrollIntoViewIfNeeded();
  await capture('time-entry-split');
  await getButton(phone, t('time.split.action')).click();
  await phone.advanceClock(1);
  await capture('time-week-pending');
  await getButton(phone, t('time.submit.action')).click();
  await capture('time-submit');
});

test('refused entry', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.tom);
  await phone.context.route('**/time-entries', (route) =>
    route.fulfill({
      status: 409,
      headers: {
        'Waldtakt-Api': '1',
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Expose-Headers': '*',
      },
      json: { code: 'time_entry_overlap', detail: '' },
    }),
  );
  await phone.openTab(t('common.tabs.time'));
  await getButton(phone, t('time.week.add')).click();
  await getButton(phone, t('common.save')).click();
  await phone.advanceClock(1);
  await getEntryRow(phone, t('time.refused')).scrollIntoViewIfNeeded();
  await capture('time-week-refused');
  await getEntryRow(phone, t('time.refused')).click();
  await getButton(phone, new RegExp(`^${t('common.edit')}`)).click();
  await capture('time-entry-refused');
});

test('empty and unloaded weeks', async ({ phone, t, capture }) => {
  await phone.signIn(DEMO_USERS.emil);
  await openLastWeek(phone, t);
  await capture('time-week-empty');
  await phone.goOffline();
  await getButton(phone, t('time.week.previous')).click();
  await getButton(phone, t('time.week.previous')).click();
  await capture('time-week-not-loaded');
});

test('team review', async ({ phone, t, capture }) => {
  const { displayName } = DEMO_USERS.jonas;
  await phone.signIn(DEMO_USERS.anna);
  await openLastWeek(phone, t);
  await getButton(phone, t('time.review.title')).click();
  await expect(phone.getByText(displayName)).toBeVisible();
  await capture('team-time');
  await getButton(phone, new RegExp(`^${displayName}`)).click();
  await capture('team-time-entries');
  await getButton(phone, `${t('time.review.return')}: ${displayName}`).click();
  await capture('team-time-return');
  await getButton(phone, t('common.close')).click();
  await getButton(phone, new RegExp(`^${displayName}`)).click();
  await phone.goOffline();
  await capture('team-time-offline');
});
