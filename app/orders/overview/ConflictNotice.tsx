import { useTranslation } from 'react-i18next';

import { useChangeDescription } from '@/app/orders/useChangeDescription';
import FailedItemCard from '@/app/sync/FailedItemCard';
import Button from '@/components/Button';
import { canApplyChanges } from '@/domain/orderChanges';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOrderActions } from '@/hooks/useOrderActions';
import { useOutbox } from '@/hooks/useOutbox';
import { useToast } from '@/hooks/useToast';
import type { LocalOrder } from '@/types/orders';
import type { OutboxItem } from '@/types/outbox';

type Props = { order: LocalOrder; item: OutboxItem<'order.update'> };

/** An edit that lost against the server's version, which the user can repeat without retyping it. */
export default function ConflictNotice({ order, item: { id, payload } }: Props) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { discard } = useOutbox();
  const { applyChanges } = useOrderActions();
  const { showError } = useToast();
  const describeChanges = useChangeDescription();

  async function applyAgain() {
    await applyChanges(order, payload.changes);
    await discard(id);
  }

  return (
    <FailedItemCard
      tone="warning"
      title={t('orders.conflictTitle')}
      detail={t('orders.conflictMessage', { changes: describeChanges(payload.changes) })}
      errorCode={null}
    >
      {canApplyChanges(order, payload.changes, role) && (
        <Button
          grow
          compact
          variant="secondary"
          label={t('orders.applyAgain')}
          onPress={() => applyAgain().catch(showError)}
        />
      )}
      <Button
        grow
        compact
        variant="secondary"
        label={t('orders.dismissNotice')}
        onPress={() => discard(id).catch(showError)}
      />
    </FailedItemCard>
  );
}
