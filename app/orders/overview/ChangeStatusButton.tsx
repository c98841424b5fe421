import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '@/components/Button';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { getNextStatuses } from '@/domain/orderStatus';
import { useConfirm } from '@/hooks/useConfirm';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOptionPicker } from '@/hooks/useOptionPicker';
import { useOrderActions } from '@/hooks/useOrderActions';
import { useToast } from '@/hooks/useToast';
import type { LocalOrder, OrderStatus } from '@/types/orders';

type Props = { order: LocalOrder };

function getActionKey(from: OrderStatus, to: OrderStatus) {
  if (to === 'paused') return 'orders.pause';
  if (to === 'done') return 'orders.finish';
  if (from === 'paused') return 'orders.resume';
  return from === 'done' ? 'orders.reopen' : 'orders.start';
}

export default function ChangeStatusButton({ order }: Props) {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const confirm = useConfirm();
  const { showError } = useToast();
  const { changeStatus } = useOrderActions();
  const nextStatuses = getNextStatuses(order.status, useCurrentUser().role);

  function confirmFinish() {
    return confirm({
      title: t('orders.finishTitle'),
      message: t('orders.finishMessage'),
      confirmLabel: t('orders.finish'),
    });
  }

  async function selectStatus() {
    const status = await pickOption({
      title: t('orders.changeStatus'),
      options: nextStatuses.map((value) => ({
        value,
        label: t(getActionKey(order.status, value)),
      })),
    });
    if (!status || (status === 'done' && !(await confirmFinish()))) return;
    await changeStatus(order, status).catch(showError);
  }

  if (nextStatuses.length === 0) {
    return (
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('orders.reopenHint')}
      </Text>
    );
  }
  return (
    <Button variant="text" label={t('orders.changeStatus')} onPress={() => void selectStatus()} />
  );
}

const styles = StyleSheet.create({ hint: { marginVertical: spacing.xs } });
