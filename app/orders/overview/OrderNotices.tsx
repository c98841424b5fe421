import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import { useOutbox } from '@/hooks/useOutbox';
import type { LocalOrder } from '@/types/orders';

import ConflictNotice from './ConflictNotice';

type Props = { order: LocalOrder };

/** The edits of `order` that failed, and those that lost against the server's version. */
export default function OrderNotices({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items } = useOutbox();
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
      {notices.map((item) => (
        <ConflictNotice key={item.id} order={order} item={item} />
      ))}
    </>
  );
}
