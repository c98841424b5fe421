import moment from 'moment';

import timeZones from '@/constants/timeZones.json';
import {
  addWeeks,
  getLocalDate,
  getLocalTime,
  getMinutesBetween,
  getWeek,
  getWeekDates,
  toInstant,
} from '@/domain/calendar';
import ruleCases from '@/server/tests/rule_cases.json';

const BERLIN = 'Europe/Berlin';

afterEach(() => moment.locale('en'));

test.each(ruleCases.weeks)('$name has its company day and ISO week', ({ instant, date, week }) => {
  expect([getLocalDate(instant, BERLIN), getWeek(instant, BERLIN)]).toEqual([date, week]);
});

test.each(['en', 'de'])('a week runs from Monday to Sunday in the %s locale', (language) => {
  require('moment/locale/de');
  moment.locale(language);

  const dates = getWeekDates('2026-W53');

  expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

test('the week after 2026-W53 is 2027-W01', () => {
  expect(addWeeks('2026-W53', 1)).toBe('2027-W01');
});

test('a local time that summer time skips has no instant', () => {
  expect(toInstant('2027-03-28', '02:30', BERLIN)).toBeNull();
});

test('a local time that occurs twice resolves to its first occurrence', () => {
  expect(toInstant('2026-10-25', '02:30', BERLIN)).toBe('2026-10-25T00:30:00.000Z');
});

test('elapsed minutes ignore the seconds of both instants', () => {
  expect(getMinutesBetween('2027-01-11T08:00:59Z', '2027-01-11T12:00:01Z')).toBe(240);
});

test.each([BERLIN, 'Europe/Vienna', 'Europe/Oslo'])('%s still has summer time in 2099', (zone) => {
  expect(getLocalTime('2099-07-01T10:00:00Z', zone)).toBe('12:00');
});

test('the bundled zones come from the installed moment-timezone', () => {
  expect(timeZones.version).toBe(require('moment-timezone/data/packed/latest.json').version);
});
