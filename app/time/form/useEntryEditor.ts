import { useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { OrderLabel } from '@/domain/timeEdits';
import type { TimeForm } from '@/domain/timeForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDraft } from '@/hooks/useDraft';
import { useOrders } from '@/hooks/useOrders';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

import { toOrderLabel } from '../useEntryLabels';
import { type TimeFormOptions, useTimeForm } from './useTimeForm';

type Options = TimeFormOptions & {
  draftKey: string;
  original?: OrderLabel & { orderId: string };
};

export type EntryEditor = ReturnType<typeof useEntryEditor>;

/** A time form on its own screen: it survives a restart, and asks before its input is dropped. */
export function useEntryEditor({ draftKey, ...options }: Options) {
  const { haptics } = useServices();
  const { showToast, showError } = useToast();
  const { orders } = useOrders();
  const draft = useDraft<TimeForm>(draftKey);
  const [pristineFields] = useState(options.defaultValues);
  const [initialFields] = useState(getInitialFields);
  const state = useTimeForm({
    ...options,
    defaultValues: initialFields,
    // A restored draft is not what the server refused.
    serverIssue: draft.initialValue ? undefined : options.serverIssue,
  });
  const isDirty = !shallow(state.fields, pristineFields);
  const { allowLeave } = useDiscardGuard(isDirty, draft.clear);
  const isCommittedRef = useRef(false);

  useEffect(() => {
    if (isCommittedRef.current) return;
    if (isDirty) draft.save(state.fields);
    else void draft.clear();
  }, [draft, isDirty, state.fields]);

  /** An entry keeps its order's label after the user is unassigned from it. */
  function getOrderLabel(orderId: string): OrderLabel | undefined {
    const order = orders?.find(({ id }) => id === orderId);
    if (order) return toOrderLabel(order);
    if (options.original?.orderId !== orderId) return undefined;
    const { orderNumber, orderTitle } = options.original;
    return { orderNumber, orderTitle };
  }

  function getInitialFields(): TimeForm {
    const fields = draft.initialValue ?? pristineFields;
    return getOrderLabel(fields.orderId) ? fields : { ...fields, orderId: '' };
  }

  /** Runs `write` at most once for this form, then leaves it. A failed write keeps the input. */
  async function commit(
    write: () => Promise<void>,
    message: string,
    leave: () => void,
  ): Promise<void> {
    if (isCommittedRef.current) return;
    isCommittedRef.current = true;
    try {
      await write();
    } catch (error) {
      isCommittedRef.current = false;
      return showError(error);
    }
    void draft.clear();
    haptics.playSuccess();
    showToast(message);
    allowLeave();
    leave();
  }

  return { state, isDirty, getOrderLabel, commit };
}
