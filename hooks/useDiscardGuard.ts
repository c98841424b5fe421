import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });
}

/**
 * Asks for confirmation before the screen is removed while `isDirty`.
 * Call the returned `allowLeave` after saving, before navigating away.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => unknown) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLeaveAllowed.current) {
      if (!(await confirmDiscard())) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
