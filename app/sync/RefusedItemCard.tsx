import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import { spacing } from '@/constants/theme';
import { useConfirm } from '@/hooks/useConfirm';
import { useOutbox } from '@/hooks/useOutbox';
import { useToast } from '@/hooks/useToast';
import type { OutboxItem } from '@/types/outbox';

import FailedItemCard from './FailedItemCard';
import { useDescribeItem } from './useDescribeItem';

type Props = { item: OutboxItem };

export default function RefusedItemCard({ item }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const describeItem = useDescribeItem();
  const { showError } = useToast();
  const { retry, discard, getDependentItems } = useOutbox();
  const { title, detail, onEdit } = describeItem(item);

  async function handleDiscard(): Promise<void> {
    const dependents = getDependentItems(item).map(describeItem);
    const isConfirmed = await confirm({
      title: t('sync.discardTitle', { title }),
      message: t(dependents.length > 0 ? 'sync.discardDependents' : 'sync.discardMessage'),
      details: dependents.map((dependent) => `${dependent.title} · ${dependent.detail}`),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) await discard(item.id).catch(showError);
  }

  return (
    <FailedItemCard tone="error" title={title} detail={detail} errorCode={item.errorCode}>
      {onEdit && <Button grow label={t('common.edit')} onPress={onEdit} />}
      <View style={styles.secondaryActions}>
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retry(item.id).catch(showError)}
          style={styles.retry}
        />
        <IconButton
          large
          variant="secondary"
          icon="trash-outline"
          label={t('common.discard')}
          onPress={handleDiscard}
        />
      </View>
    </FailedItemCard>
  );
}

const styles = StyleSheet.create({
  // These two wrap together, so that Discard never stands alone in a row.
  secondaryActions: { flexDirection: 'row', flexGrow: 1, gap: spacing.sm, maxWidth: '100%' },
  retry: { flexGrow: 1, flexShrink: 1 },
});
