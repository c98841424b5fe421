import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import Banner from '@/components/Banner';
import EmptyState from '@/components/EmptyState';
import QueryState from '@/components/QueryState';
import SectionTitle from '@/components/SectionTitle';
import { spacing } from '@/constants/theme';
import { getLocalDate } from '@/domain/calendar';
import { useFormat } from '@/hooks/useFormat';
import { useProgress } from '@/hooks/useProgress';
import { useRefresh } from '@/hooks/useSync';
import type { Order } from '@/types/models';
import type { LocalProgressEntry } from '@/types/orders';

import TimelineEntry from './TimelineEntry';
import VoidSheet from './VoidSheet';

type Props = { order: Order };

export default function ProgressTab({ order }: Props) {
  const { t } = useTranslation();
  const { timeZone, formatDay } = useFormat();
  const { entries, isComplete, query } = useProgress(order.id);
  const { isRefreshing, refresh } = useRefresh();
  const [entryToVoid, setEntryToVoid] = useState<LocalProgressEntry | null>(null);

  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.empty]}>
        {isComplete ? (
          <EmptyState
            icon="trending-up-outline"
            title={t('progress.emptyTitle')}
            hint={t('progress.emptyHint')}
          />
        ) : (
          <QueryState query={query} />
        )}
      </ScrollView>
    );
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
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={renderEntry}
        ListFooterComponent={
          isComplete ? null : (
            <Banner tone="neutral" icon="cloud-offline-outline" title={t('progress.incomplete')} />
          )
        }
        // A new entry appears at the top and must not be scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refresh}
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
  empty: { flexGrow: 1 },
  row: { gap: spacing.sm },
});
