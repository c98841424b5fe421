import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListCard from '@/components/ListCard';
import ListRow from '@/components/ListRow';
import { getWeekNumber } from '@/domain/calendar';
import { useSubmittedWeeks } from '@/hooks/useTeamTime';
import { useCurrentWeek } from '@/hooks/useTimeEntries';

/** For leads. Opens the review at the oldest week in which people are waiting. */
export default function TeamTimeLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentWeek = useCurrentWeek();
  const { week, personCount } = useSubmittedWeeks()[0] ?? { week: currentWeek, personCount: 0 };
  const isWaiting = personCount > 0;

  return (
    <ListCard>
      <ListRow
        icon="people-outline"
        tone={isWaiting ? 'warning' : 'primary'}
        title={t('time.review.title')}
        subtitle={
          isWaiting
            ? t('time.review.waiting', { count: personCount, number: getWeekNumber(week) })
            : t('time.review.noneWaiting')
        }
        onPress={() => navigation.navigate('TeamTime', { week })}
      />
    </ListCard>
  );
}
