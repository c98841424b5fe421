import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import UnreadTile from '@/app/chat/UnreadTile';
import TeamTimeLink from '@/app/time-review/TeamTimeLink';
import BookedTodayTile from '@/app/time/BookedTodayTile';
import ReturnedEntriesBanner from '@/app/time/ReturnedEntriesBanner';
import TimerCard from '@/app/time/TimerCard';
import UnsubmittedWeekBanner from '@/app/time/UnsubmittedWeekBanner';
import OtherUsersItemsBanner from '@/components/OtherUsersItemsBanner';
import Screen from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useRefresh } from '@/hooks/useSync';

import Greeting from './Greeting';
import OutboxBanners from './OutboxBanners';
import TodayOrders from './TodayOrders';

/** The screen width that two tiles need side by side at the default font size. */
const MIN_TILE_COLUMNS_WIDTH = 320;

export default function DashboardScreen() {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const { role } = useCurrentUser();
  const { width, fontScale } = useWindowDimensions();
  const hasTileColumns = width >= MIN_TILE_COLUMNS_WIDTH * fontScale;
  const tileStyle = useIsNarrow() && hasTileColumns && styles.narrowTile;

  return (
    <Screen title={t('common.tabs.dashboard')} onRefresh={refresh}>
      <Greeting />
      <OutboxBanners />
      <ReturnedEntriesBanner />
      <TimerCard />
      <View style={[styles.tiles, hasTileColumns && styles.tileColumns]}>
        <BookedTodayTile style={[styles.bookedTile, tileStyle]} />
        <UnreadTile style={[styles.unreadTile, tileStyle]} />
      </View>
      <UnsubmittedWeekBanner />
      {role === 'lead' && <TeamTimeLink />}
      <TodayOrders />
      <OtherUsersItemsBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  tileColumns: { flexDirection: 'row' },
  bookedTile: { flexGrow: 1, flexShrink: 1 },
  unreadTile: { flexGrow: 1 },
  narrowTile: { paddingHorizontal: spacing.md },
});
