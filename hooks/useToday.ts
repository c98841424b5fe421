import { getLocalDate, type LocalDate } from '@/domain/calendar';

import { useCurrentUser } from './useCurrentUser';
import { useNow } from './useNow';

/** The current date in the company's time zone. */
export function useToday(): LocalDate {
  return getLocalDate(useNow(), useCurrentUser().timeZone);
}
