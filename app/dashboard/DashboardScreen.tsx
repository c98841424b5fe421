import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import UnreadTile from '@/app/chat/UnreadTile';
import TeamTimeLink from '@/app/time-review/TeamTimeLink';
import BookedTodayTile from '@/app/time/BookedTodayTile';
import ReturnedEntriesBanner from '@/app/time/ReturnedEntriesBanner';
import TimerCard from '@/app/time/TimerCard';
import OtherUsersItemsBanner from '@/components/OtherUsersItemsBanner';
import Screen from '@/components/Screen';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useRefresh } from '@/hooks/useSync';

import Greeting from './Greeting';
import OutboxBanners from './OutboxBanners';
import TodayOrders from './TodayOrders';

export default function DashboardScreen() {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const { role } = useCurrentUser();
  const hasTileColumns = useWindowDimensions().fontScale <= COMPACT_MAX_FONT_SCALE;

  return (
    <Screen title={t('common.tabs.dashboard')} onRefresh={refresh}>
      <Greeting />
      <OutboxBanners />
      <ReturnedEntriesBanner />
      <TimerCard />
      <View style={[styles.tiles, hasTileColumns && styles.tileColumns]}>
        <BookedTodayTile style={styles.tile} />
        <UnreadTile style={styles.tile} />
      </View>
      {role === 'lead' && <TeamTimeLink />}
      <TodayOrders />
      <OtherUsersItemsBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  tileColumns: { flexDirection: 'row' },
  tile: { flexGrow: 1, flexShrink: 1 },
});
