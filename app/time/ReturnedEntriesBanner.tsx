import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import { getWeek } from '@/domain/calendar';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useReturnedEntries } from '@/hooks/useTimeEntries';

/** Opens the week of the oldest returned entry. */
export default function ReturnedEntriesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCurrentUser();
  const entries = useReturnedEntries();
  const [oldestEntry] = entries;
  if (!oldestEntry) return null;

  const comments = [...new Set(entries.map((entry) => entry.returnComment))];
  const week = getWeek(oldestEntry.start, timeZone);

  return (
    <Banner
      tone="error"
      icon="arrow-undo-outline"
      title={t('time.returned.title', { count: entries.length })}
      message={comments.map((comment) => t('time.returned.comment', { comment })).join('\n')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Time', params: { week } })}
    />
  );
}
