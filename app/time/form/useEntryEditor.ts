import { useEffect, useMemo, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { type BookedOrder, getBookableOrders } from '@/domain/bookableOrders';
import { getWeekOfDate } from '@/domain/calendar';
import type { OrderLabel } from '@/domain/timeEdits';
import type { TimeForm } from '@/domain/timeForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDraft } from '@/hooks/useDraft';
import { useOrders } from '@/hooks/useOrders';
import { useServices } from '@/hooks/useServices';
import { useStoredTimeEntries } from '@/hooks/useTimeEntries';
import { useToast } from '@/hooks/useToast';

import { toOrderLabel } from '../useEntryLabels';
import { type TimeFormOptions, useTimeForm } from './useTimeForm';

type Options = TimeFormOptions & {
  draftKey: string;
  original?: BookedOrder;
};

export type EntryEditor = ReturnType<typeof useEntryEditor>;

/** A time form on its own screen: it survives a restart, and asks before its input is dropped. */
export function useEntryEditor({ draftKey, ...options }: Options) {
  const { haptics } = useServices();
  const { showToast, showError } = useToast();
  const { original, defaultValues } = options;
  const assignedOrders = useOrders().orders;
  const storedEntries = useStoredTimeEntries(getWeekOfDate(defaultValues.date));
  const orders = useMemo(
    () =>
      getBookableOrders(
        assignedOrders ?? [],
        original ? [...storedEntries, original] : storedEntries,
      ),
    [assignedOrders, storedEntries, original],
  );
  const draft = useDraft<TimeForm>(draftKey);
  const [pristineFields] = useState(defaultValues);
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

  function getOrderLabel(orderId: string): OrderLabel | undefined {
    const order = orders.find(({ id }) => id === orderId);
    return order && toOrderLabel(order);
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

  return { state, isDirty, orders, getOrderLabel, commit };
}
