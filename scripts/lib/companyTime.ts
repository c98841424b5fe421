import { getLocalDate, type LocalDate, type LocalTime, toInstant } from '@/domain/calendar';

export const COMPANY_TIME_ZONE = 'Europe/Berlin';

export function getToday(): LocalDate {
  return getLocalDate(Date.now(), COMPANY_TIME_ZONE);
}

/** The instant at which the company's clocks show `time` on `date`. */
export function toCompanyDate(date: LocalDate, time: LocalTime): Date {
  const instant = toInstant(date, time, COMPANY_TIME_ZONE);
  if (!instant) throw new Error(`${date} ${time} does not exist in ${COMPANY_TIME_ZONE}.`);
  return new Date(instant);
}
