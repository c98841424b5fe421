import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import Screen from '@/components/Screen';
import type { LocalDate, LocalTime } from '@/domain/calendar';
import type { EntryInput } from '@/domain/timeEdits';
import { getDurationMin, type TimeValues } from '@/domain/timeEntries';
import { findSplittableEntry } from '@/domain/timeSplit';
import { useFormat } from '@/hooks/useFormat';
import type { TimeEntry } from '@/types/models';

import ActivityFields from './ActivityFields';
import BreakField from './BreakField';
import FormSummary from './FormSummary';
import IntervalFields from './IntervalFields';
import OrderField from './OrderField';
import SplitOffer from './SplitOffer';
import type { EntryEditor } from './useEntryEditor';

type Props = {
  title: string;
  editor: EntryEditor;
  /** Shown above the fields. */
  children?: ReactNode;
  readOnly?: boolean;
  proposeStart?: (date: LocalDate) => LocalTime;
  onSave: (input: EntryInput) => Promise<void>;
  /** Enables the offer to split a Work entry around this one. */
  onSplit?: (workEntry: TimeEntry, input: EntryInput) => Promise<void>;
  onDelete?: () => Promise<void>;
  onSaved: () => void;
};

export default function EntryForm({
  title,
  editor,
  children,
  readOnly,
  proposeStart,
  onSave,
  onSplit,
  onDelete,
  onSaved,
}: Props) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { state, orders, getOrderLabel, commit } = editor;
  const { form, fields, values, others, hasOverlap } = state;
  const orderLabel = getOrderLabel(fields.orderId);
  const isSplitCandidate = hasOverlap && orderLabel && values?.type === 'machine';
  const workEntry = isSplitCandidate ? findSplittableEntry(values, others) : undefined;

  function toInput(validValues: TimeValues): EntryInput {
    return { ...validValues, orderNumber: '', orderTitle: '', ...orderLabel };
  }

  const handleSave = form.handleSubmit((validValues) => {
    const input = toInput(validValues);
    const message = t('time.form.saved', { duration: formatDuration(getDurationMin(input)) });
    return commit(() => onSave(input), message, onSaved);
  });

  async function handleSplit(): Promise<void> {
    if (!onSplit || !workEntry || !values) return;
    const input = toInput(values);
    await commit(() => onSplit(workEntry, input), t('time.split.done'), onSaved);
  }

  const footer = (
    <>
      <FormSummary state={state} />
      {!readOnly && onDelete && (
        <IconButton
          icon="trash-outline"
          label={t('common.delete')}
          variant="danger"
          large
          onPress={onDelete}
        />
      )}
      {!readOnly && <Button label={t('common.save')} icon="checkmark" grow onPress={handleSave} />}
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {children}
      <IntervalFields state={state} proposeStart={proposeStart} readOnly={readOnly} />
      {onSplit && workEntry && values && (
        <SplitOffer workEntry={workEntry} machineInterval={values} onSplit={handleSplit} />
      )}
      <OrderField state={state} orders={orders} orderLabel={orderLabel} readOnly={readOnly} />
      <ActivityFields state={state} readOnly={readOnly} />
      <BreakField state={state} readOnly={readOnly} />
    </Screen>
  );
}
