import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from '@/components/EmptyState';
import Icon from '@/components/Icon';
import ListRow from '@/components/ListRow';
import SelectField from '@/components/SelectField';
import Sheet from '@/components/Sheet';
import Text from '@/components/Text';
import TextField from '@/components/TextField';
import type { BookableOrder } from '@/domain/bookableOrders';
import { createOrderSearch } from '@/domain/orderSearch';
import type { OrderLabel } from '@/domain/timeEdits';

import { formatOrderLabel, joinParts } from '../useEntryLabels';
import type { TimeFormState } from './useTimeForm';

type Props = {
  state: TimeFormState;
  orders: readonly BookableOrder[];
  orderLabel?: OrderLabel;
  readOnly?: boolean;
};
type OrderChoicesProps = Pick<Props, 'orders'> & {
  selectedId: string;
  onSelect: (orderId: string) => void;
};

const MAX_LISTED_ORDERS = 8;

export default function OrderField({
  state: { form, fields, getError },
  orders,
  orderLabel,
  readOnly,
}: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(orderId: string): void {
    form.setValue('orderId', orderId);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('time.form.order')}
        icon="clipboard-outline"
        value={orderLabel && formatOrderLabel(orderLabel)}
        placeholder={t('time.choose')}
        error={getError('orderId')}
        readOnly={readOnly}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('time.form.order')} onClose={() => setIsOpen(false)}>
        <OrderChoices orders={orders} selectedId={fields.orderId} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}

function OrderChoices({ orders, selectedId, onSelect }: OrderChoicesProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchOrders = useMemo(() => createOrderSearch(orders), [orders]);
  if (orders.length === 0) {
    return <EmptyState icon="clipboard-outline" title={t('time.form.noOrders')} />;
  }

  const matches = searchOrders(query);
  return (
    <>
      {orders.length > MAX_LISTED_ORDERS && (
        <TextField
          label={t('time.form.orderSearch')}
          labelHidden
          placeholder={t('time.form.orderSearch')}
          icon="search-outline"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      )}
      <View role="radiogroup">
        {matches.slice(0, MAX_LISTED_ORDERS).map((order) => (
          <ListRow
            key={order.id}
            role="radio"
            aria-checked={order.id === selectedId}
            title={order.title}
            subtitle={joinParts(order.number, order.locationName)}
            trailing={
              <Icon
                name={order.id === selectedId ? 'radio-button-on' : 'radio-button-off'}
                color="primary"
              />
            }
            onPress={() => onSelect(order.id)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <EmptyState icon="search-outline" title={t('time.form.noOrderFound')} />
      )}
      {matches.length > MAX_LISTED_ORDERS && (
        <Text variant="small" color="textSecondary">
          {t('time.form.moreOrders')}
        </Text>
      )}
    </>
  );
}
