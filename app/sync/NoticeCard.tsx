import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import { useOutbox } from '@/hooks/useOutbox';
import { useToast } from '@/hooks/useToast';
import type { OutboxItem } from '@/types/outbox';

import FailedItemCard from './FailedItemCard';
import { useDescribeItem } from './useDescribeItem';

type Props = { item: OutboxItem };

/** Shows the values of a change that was not applied, because another one came first. */
export default function NoticeCard({ item }: Props) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { discard } = useOutbox();
  const { title, detail } = useDescribeItem()(item);

  return (
    <FailedItemCard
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
