import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useOrderActions } from '@/hooks/useOrderActions';
import { useToast } from '@/hooks/useToast';
import type { Order } from '@/types/models';

/** Returns a function that offers to resume a paused order. The timer runs whatever the answer. */
export function useResumeOffer(): (order: Order) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { changeStatus } = useOrderActions();
  const { showError } = useToast();

  return async (order) => {
    if (order.status !== 'paused') return;
    const isConfirmed = await confirm({
      title: t('time.timer.resumeOrderTitle'),
      message: t('time.timer.resumeOrderMessage', { order: order.title }),
      confirmLabel: t('time.timer.resumeOrder'),
      cancelLabel: t('time.timer.keepPaused'),
    });
    if (isConfirmed) await changeStatus(order, 'in_progress').catch(showError);
  };
}
