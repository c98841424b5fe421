import { useTranslation } from 'react-i18next';

import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import Text from '@/components/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ItemDescription, OutboxItem } from '@/types/outbox';

type Props = { item: OutboxItem; description: ItemDescription; onRetry: () => unknown };

/** The server may have stored an unconfirmed item, so it offers neither Edit nor Discard. */
export default function WaitingItemRow({
  item,
  description: { icon, title, detail },
  onRetry,
}: Props) {
  const { t } = useTranslation();
  const { getCodeMessage } = useErrorMessage();

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={detail}
      trailing={
        item.state === 'unconfirmed' ? (
          <IconButton
            variant="secondary"
            icon="refresh"
            label={t('sync.retryItem', { title })}
            onPress={onRetry}
          />
        ) : (
          <Icon name="time-outline" size={20} color="textSecondary" />
        )
      }
    >
      {item.errorCode && (
        <Text variant="label" color="warning">
          {getCodeMessage(item.errorCode)}
        </Text>
      )}
    </ListRow>
  );
}
