import moment from 'moment';
import 'moment/locale/de';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getDaysBetween,
  getLocalDate,
  getLocalTime,
  type Instant,
  type LocalDate,
} from '@/domain/calendar';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type common from '@/locales/en/common';

// Importing a moment locale also makes it the global default.
moment.locale('en');

type DateStyle = keyof typeof common.dateFormats;

/** Formatters for the user's language and the company's time zone. */
export function useFormat() {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const { timeZone } = useCurrentUser();

  return useMemo(() => {
    /** short `15 Jan`, medium `Fri, 15 Jan`, long `Friday, 15 January`, full `15 January 2027`. */
    function formatDate(date: LocalDate, style: DateStyle = 'medium'): string {
      return moment
        .utc(date)
        .locale(language)
        .format(t(`common.dateFormats.${style}`));
    }

    /** Like `formatDate`, but `Today` and `Yesterday` for those two days. */
    function formatDay(date: LocalDate, style?: DateStyle): string {
      const ageDays = getDaysBetween(date, getLocalDate(Date.now(), timeZone));
      if (ageDays === 0) return t('common.today');
      if (ageDays === 1) return t('common.yesterday');
      return formatDate(date, style);
    }

    /** `06:45` */
    function formatTime(instant: Instant): string {
      return getLocalTime(instant, timeZone);
    }

    /** `Today, 06:45` or `8 Jan, 06:45` */
    function formatDateTime(instant: Instant): string {
      return `${formatDay(getLocalDate(instant, timeZone), 'short')}, ${formatTime(instant)}`;
    }

    /** `8:05` */
    function formatDuration(durationMin: number): string {
      return `${Math.floor(durationMin / 60)}:${String(durationMin % 60).padStart(2, '0')}`;
    }

    function formatNumber(value: number, maximumFractionDigits = 2): string {
      return value.toLocaleString(language, { maximumFractionDigits });
    }

    return {
      timeZone,
      formatDate,
      formatDay,
      formatTime,
      formatDateTime,
      formatDuration,
      formatNumber,
    };
  }, [language, t, timeZone]);
}
