import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '@/components/Text';
import {
  getLocalDate,
  getLocalTime,
  getWeekNumber,
  getWeekOfDate,
  type LocalTime,
} from '@/domain/calendar';
import { getFirstName } from '@/domain/text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

function getDayPeriod(time: LocalTime) {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export default function Greeting() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { displayName, timeZone } = useCurrentUser();
  const now = useNow();
  const today = getLocalDate(now, timeZone);

  return (
    <View>
      <Text variant="small" color="textSecondary">
        {t('dashboard.dateLine', {
          date: formatDate(today, 'long'),
          weekNumber: getWeekNumber(getWeekOfDate(today)),
        })}
      </Text>
      <Text role="heading" variant="title">
        {t(`dashboard.greeting.${getDayPeriod(getLocalTime(now, timeZone))}`, {
          name: getFirstName(displayName),
        })}
      </Text>
    </View>
  );
}
