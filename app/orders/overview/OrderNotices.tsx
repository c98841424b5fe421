import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useChangeDescription } from '@/app/orders/useChangeDescription';
import Banner from '@/components/Banner';
import IconButton from '@/components/IconButton';
import { useOutbox } from '@/hooks/useOutbox';
import type { LocalOrder } from '@/types/orders';

type Props = { order: LocalOrder };

/** The edits of `order` that failed, and those that lost against the server's version. */
export default function OrderNotices({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, discard } = useOutbox();
  const describeChanges = useChangeDescription();
  const notices = items
    .filter((item) => item.kind === 'order.update')
    .filter((item) => item.state === 'notice' && item.payload.orderId === order.id);

  return (
    <>
      {order.syncState === 'failed' && (
        <Banner
          tone="error"
          icon="refresh"
          title={t('orders.sendFailed')}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      {notices.map(({ id, payload }) => (
        <Banner
          key={id}
          tone="warning"
          title={t('orders.conflictTitle')}
          message={t('orders.conflictMessage', { changes: describeChanges(payload.changes) })}
          trailing={
            <IconButton
              icon="close"
              label={t('orders.dismissNotice')}
              onPress={() => discard(id)}
            />
          }
        />
      ))}
    </>
  );
}
