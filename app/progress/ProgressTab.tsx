import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '@/components/Banner';
import EmptyState from '@/components/EmptyState';
import QueryState from '@/components/QueryState';
import RefreshableList from '@/components/RefreshableList';
import RefreshableScrollView from '@/components/RefreshableScrollView';
import SectionTitle from '@/components/SectionTitle';
import { spacing } from '@/constants/theme';
import { getLocalDate } from '@/domain/calendar';
import { useFormat } from '@/hooks/useFormat';
import { useProgress } from '@/hooks/useProgress';
import { useIsOnline } from '@/hooks/useSync';
import type { Order } from '@/types/models';
import type { LocalProgressEntry } from '@/types/orders';

import TimelineEntry from './TimelineEntry';
import VoidSheet from './VoidSheet';

type Props = { order: Order };

export default function ProgressTab({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone, formatDay } = useFormat();
  const { entries, isComplete, query } = useProgress(order.id);
  const isOnline = useIsOnline();
  const [entryToVoid, setEntryToVoid] = useState<LocalProgressEntry | null>(null);

  if (entries.length === 0) {
    return (
      <RefreshableScrollView>
        {isComplete ? (
          <EmptyState
            icon="trending-up-outline"
            title={t('progress.emptyTitle')}
            hint={t('progress.emptyHint')}
            action={{
              label: t('progress.addFirst'),
              icon: 'add',
              onPress: () =>
                navigation.navigate('AddProgress', { orderId: order.id, orderTitle: order.title }),
            }}
          />
        ) : (
          <QueryState query={query} />
        )}
      </RefreshableScrollView>
    );
  }

  function renderMissingEntries() {
    if (isOnline) return <QueryState query={query} />;
    return <Banner tone="neutral" icon="cloud-offline-outline" title={t('progress.incomplete')} />;
  }

  function renderEntry({ item: entry, index }: { item: LocalProgressEntry; index: number }) {
    const date = getLocalDate(entry.createdAt, timeZone);
    const newerEntry = entries[index - 1];
    const isFirstOfDay = !newerEntry || getLocalDate(newerEntry.createdAt, timeZone) !== date;
    return (
      <View style={styles.row}>
        {isFirstOfDay && <SectionTitle title={formatDay(date, 'long')} />}
        <TimelineEntry entry={entry} onVoid={() => setEntryToVoid(entry)} />
      </View>
    );
  }

  return (
    <>
      <RefreshableList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={renderEntry}
        ListFooterComponent={isComplete ? null : renderMissingEntries()}
        contentContainerStyle={styles.content}
      />
      {entryToVoid && (
        <VoidSheet order={order} entry={entryToVoid} onClose={() => setEntryToVoid(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { gap: spacing.sm },
});
