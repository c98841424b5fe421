import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ListCard from '@/components/ListCard';
import OtherUsersItemsBanner from '@/components/OtherUsersItemsBanner';
import Screen from '@/components/Screen';
import SectionTitle from '@/components/SectionTitle';
import { useConfirm } from '@/hooks/useConfirm';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOutbox } from '@/hooks/useOutbox';
import { useIsOnline, useLastSync, useRefresh } from '@/hooks/useSync';
import { useToast } from '@/hooks/useToast';
import type { OutboxItem } from '@/types/outbox';

import FailedItemCard from './FailedItemCard';
import SyncSummaryCard from './SyncSummaryCard';
import { useDescribeItem } from './useDescribeItem';
import WaitingItemRow from './WaitingItemRow';

// Weeks without signal queue hundreds of items, and each one that is sent re-renders the list.
const WAITING_PAGE_SIZE = 20;

export default function SyncScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const describeItem = useDescribeItem();
  const { showError } = useToast();
  const { getCodeMessage } = useErrorMessage();
  const { items, retry, discard, getDependentItems } = useOutbox();
  const { refresh } = useRefresh();
  const { errorCode: pullErrorCode } = useLastSync();
  const isOnline = useIsOnline();
  const [waitingLimit, setWaitingLimit] = useState(WAITING_PAGE_SIZE);

  const refusedItems = items.filter(({ state }) => state === 'refused');
  const notices = items.filter(({ state }) => state === 'notice');
  const waitingItems = items.filter(({ state }) => state === 'waiting' || state === 'unconfirmed');

  const handleRetry = (item: OutboxItem) => retry(item.id).catch(showError);

  async function handleDiscard(item: OutboxItem) {
    const dependents = getDependentItems(item).map(describeItem);
    const isConfirmed = await confirm({
      title: t('sync.discardTitle', { title: describeItem(item).title }),
      message: t(dependents.length > 0 ? 'sync.discardDependents' : 'sync.discardMessage'),
      details: dependents.map(({ title, detail }) => `${title} · ${detail}`),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) await discard(item.id).catch(showError);
  }

  function renderRefusedItem(item: OutboxItem) {
    const { title, detail, onEdit } = describeItem(item);
    return (
      <FailedItemCard
        key={item.id}
        tone="error"
        title={title}
        detail={detail}
        errorCode={item.errorCode}
      >
        {onEdit && <Button grow label={t('common.edit')} onPress={onEdit} />}
        <Button
          grow
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => handleRetry(item)}
        />
        <Button
          grow
          variant="secondary"
          icon="trash-outline"
          label={t('common.discard')}
          onPress={() => handleDiscard(item)}
        />
      </FailedItemCard>
    );
  }

  function renderNotice(item: OutboxItem) {
    const { title, detail } = describeItem(item);
    return (
      <FailedItemCard
        key={item.id}
        tone="warning"
        title={title}
        detail={t('sync.noticeValues', { values: detail })}
        errorCode={item.errorCode}
      >
        <Button
          grow
          variant="secondary"
          icon="checkmark"
          label={t('sync.dismissNotice')}
          onPress={() => discard(item.id).catch(showError)}
        />
      </FailedItemCard>
    );
  }

  return (
    <Screen
      title={t('sync.title')}
      onRefresh={refresh}
      footer={
        <Button grow variant="secondary" icon="sync" label={t('sync.syncNow')} onPress={refresh} />
      }
    >
      <SyncSummaryCard />
      {isOnline && pullErrorCode && (
        <Banner
          tone="warning"
          title={t('sync.pullFailed')}
          message={getCodeMessage(pullErrorCode)}
        />
      )}
      {refusedItems.length > 0 && <SectionTitle title={t('sync.needsAttention')} />}
      {refusedItems.map(renderRefusedItem)}
      {notices.length > 0 && <SectionTitle title={t('sync.notices')} />}
      {notices.map(renderNotice)}
      {waitingItems.length > 0 && (
        <>
          <SectionTitle title={t('sync.waiting')} count={waitingItems.length} />
          <ListCard>
            {waitingItems.slice(0, waitingLimit).map((item) => (
              <WaitingItemRow
                key={item.id}
                item={item}
                description={describeItem(item)}
                onRetry={() => handleRetry(item)}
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
