import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import Card from '@/components/Card';
import ProgressBar from '@/components/ProgressBar';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { getWeek } from '@/domain/calendar';
import { getBookedTodayMin } from '@/domain/timer';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useRunningTimer, useTimeEntries } from '@/hooks/useTimeEntries';

type Props = { style?: StyleProp<ViewStyle> };

/** Short enough that the tile hardly lags behind the timer above it. */
const UPDATE_INTERVAL_MS = 10_000;

export default function BookedTodayTile({ style }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dailyTargetMin, timeZone } = useCurrentUser();
  const { formatDuration } = useFormat();
  const now = useNow(UPDATE_INTERVAL_MS);
  const week = getWeek(now, timeZone);
  const bookedMin = getBookedTodayMin(useTimeEntries(week), useRunningTimer(), now, timeZone);
  const target = t('time.today.target', { duration: formatDuration(dailyTargetMin) });

  return (
    <Card
      aria-label={`${t('time.today.title')}: ${formatDuration(bookedMin)} ${target}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Time', params: { week } })}
      style={[styles.tile, style]}
    >
      <Text variant="small" color="textSecondary">
        {t('time.today.title')}
      </Text>
      <View style={styles.figures}>
        <Text variant="title" tabular>
          {formatDuration(bookedMin)}
        </Text>
        <Text variant="small" color="textSecondary">
          {target}
        </Text>
      </View>
      <ProgressBar
        label={t('time.today.title')}
        percent={dailyTargetMin > 0 ? (bookedMin / dailyTargetMin) * 100 : 0}
        tone={bookedMin >= dailyTargetMin ? 'success' : 'primary'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
