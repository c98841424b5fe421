import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { addDays, addWeeks, getMonday, getWeekNumber, type Week } from '@/domain/calendar';
import { useFormat } from '@/hooks/useFormat';
import { useCurrentWeek } from '@/hooks/useTimeEntries';

type Props = { week: Week; onChange: (week: Week) => void };

export default function WeekNavigator({ week, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const currentWeek = useCurrentWeek();
  const monday = getMonday(week);
  const sunday = addDays(monday, 6);
  const isOneMonth = monday.slice(0, 7) === sunday.slice(0, 7);
  const dateRange = isOneMonth
    ? `${formatDate(monday, 'day')} – ${formatDate(sunday, 'full')}`
    : `${formatDate(monday, 'short')} – ${formatDate(sunday, 'shortWithYear')}`;
  const isFarFromToday = week < addWeeks(currentWeek, -1) || week > addWeeks(currentWeek, 1);

  return (
    <View style={styles.navigator}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('time.week.previous')}
          onPress={() => onChange(addWeeks(week, -1))}
        />
        <View style={styles.texts}>
          <Text role="heading" variant="heading" align="center">
            {t('time.week.title', { number: getWeekNumber(week) })}
          </Text>
          <Text variant="small" color="textSecondary" align="center">
            {dateRange}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('time.week.next')}
          onPress={() => onChange(addWeeks(week, 1))}
        />
      </View>
      {isFarFromToday && (
        <Button
          variant="text"
          icon="today-outline"
          label={t('time.week.current')}
          onPress={() => onChange(currentWeek)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { marginTop: -spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.sm },
  texts: { flex: 1 },
});
