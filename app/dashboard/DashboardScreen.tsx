import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import BookedTodayTile from '@/app/time/BookedTodayTile';
import ReturnedEntriesBanner from '@/app/time/ReturnedEntriesBanner';
import OtherUsersItemsBanner from '@/components/OtherUsersItemsBanner';
import Screen from '@/components/Screen';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { useRefresh } from '@/hooks/useSync';

import Greeting from './Greeting';
import OutboxBanners from './OutboxBanners';
import TodayOrders from './TodayOrders';

export default function DashboardScreen() {
  const { t } = useTranslation();
  const { refresh } = useRefresh();
  const hasTileColumns = useWindowDimensions().fontScale <= COMPACT_MAX_FONT_SCALE;

  return (
    <Screen title={t('common.tabs.dashboard')} onRefresh={refresh}>
      <Greeting />
      <OutboxBanners />
      <ReturnedEntriesBanner />
      <View style={[styles.tiles, hasTileColumns && styles.tileColumns]}>
        <BookedTodayTile style={styles.tile} />
      </View>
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
