import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ListCard from '@/components/ListCard';
import OtherUsersItemsBanner from '@/components/OtherUsersItemsBanner';
import Screen from '@/components/Screen';
import SectionTitle from '@/components/SectionTitle';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOutbox } from '@/hooks/useOutbox';
import { useIsOnline, useLastSync, useRefresh } from '@/hooks/useSync';
import { useToast } from '@/hooks/useToast';

import NoticeCard from './NoticeCard';
import RefusedItemCard from './RefusedItemCard';
import SyncSummaryCard from './SyncSummaryCard';
import { useDescribeItem } from './useDescribeItem';
import WaitingItemRow from './WaitingItemRow';

// Weeks without signal queue hundreds of items, and each one that is sent re-renders the list.
const WAITING_PAGE_SIZE = 20;

export default function SyncScreen() {
  const { t } = useTranslation();
  const describeItem = useDescribeItem();
  const { showError } = useToast();
  const { getCodeMessage } = useErrorMessage();
  const { items, retry } = useOutbox();
  const { refresh } = useRefresh();
  const { errorCode: pullErrorCode } = useLastSync();
  const isOnline = useIsOnline();
  const [waitingLimit, setWaitingLimit] = useState(WAITING_PAGE_SIZE);

  const refusedItems = items.filter(({ state }) => state === 'refused');
  const notices = items.filter(({ state }) => state === 'notice');
  const waitingItems = items.filter(({ state }) => state === 'waiting' || state === 'unconfirmed');

  return (
    <Screen
      title={t('sync.title')}
      onRefresh={refresh}
      footer={
        <Button grow variant="secondary" icon="sync" label={t('sync.syncNow')} onPress={refresh} />
      }
    >
      <SyncSummaryCard hasItems={items.length > 0} />
      {isOnline && pullErrorCode && (
        <Banner
          tone="warning"
          title={t('sync.pullFailed')}
          message={getCodeMessage(pullErrorCode)}
        />
      )}
      {refusedItems.length > 0 && <SectionTitle title={t('sync.needsAttention')} />}
      {refusedItems.map((item) => (
        <RefusedItemCard key={item.id} item={item} />
      ))}
      {notices.length > 0 && <SectionTitle title={t('sync.notices')} />}
      {notices.map((item) => (
        <NoticeCard key={item.id} item={item} />
      ))}
      {waitingItems.length > 0 && (
        <>
          <SectionTitle title={t('sync.waiting')} count={waitingItems.length} />
          <ListCard>
            {waitingItems.slice(0, waitingLimit).map((item) => (
              <WaitingItemRow
                key={item.id}
                item={item}
                description={describeItem(item)}
                onRetry={() => retry(item.id).catch(showError)}
              />
            ))}
          </ListCard>
        </>
      )}
      {waitingItems.length > waitingLimit && (
        <Button
          variant="text"
          label={t('sync.showMore')}
          onPress={() => setWaitingLimit(waitingLimit + WAITING_PAGE_SIZE)}
        />
      )}
      <OtherUsersItemsBanner />
    </Screen>
  );
}
