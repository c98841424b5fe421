import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import IconButton from '@/components/IconButton';
import Sheet from '@/components/Sheet';
import { getMinutesBetween } from '@/domain/calendar';
import type { TimeValues } from '@/domain/timeEntries';
import { toStopForm } from '@/domain/timeForm';
import { getStopValues } from '@/domain/timer';
import { useConfirm } from '@/hooks/useConfirm';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';

import BreakField from '../form/BreakField';
import FormSummary from '../form/FormSummary';
import IntervalFields from '../form/IntervalFields';
import { useTimeForm } from '../form/useTimeForm';
import { useEntryLabels } from '../useEntryLabels';
import type { StopRequest } from './useTimerControls';

type Props = {
  request: StopRequest;
  onStop: (values: TimeValues) => Promise<void>;
  /** Leaves the timer running. */
  onClose: () => void;
};

export default function CorrectionSheet({ request: { timer, tappedAt }, onStop, onClose }: Props) {
  const { t } = useTranslation();
  const { timeZone, formatDuration } = useFormat();
  const { formatTimerStart } = useEntryLabels();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const stopValues = getStopValues(timer, tappedAt);
  const defaultValues = toStopForm(stopValues, timer.breakMin, timeZone);
  const hasEnd = defaultValues.endTime !== '';
  const state = useTimeForm({
    defaultValues,
    original: { ...timer, end: hasEnd ? stopValues.end : null },
    validatesAtOnce: hasEnd,
  });
  const elapsedMin = Math.max(0, getMinutesBetween(timer.start, tappedAt));

  async function handleClose(): Promise<void> {
    if (shallow(state.fields, defaultValues) || (await confirmDiscard())) onClose();
  }

  async function handleDiscardTimer(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('time.correction.discardTitle'),
      message: t('time.correction.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    // Unlike a deletion, this cannot remove hours that another device has booked for the timer.
    if (isConfirmed) await onStop({ ...stopValues, end: timer.start, breakMin: 0 });
  }

  return (
    <Sheet visible title={t('time.correction.title')} onClose={handleClose}>
      <Banner
        tone="warning"
        icon="stopwatch-outline"
        title={t('time.correction.summary', {
          duration: formatDuration(elapsedMin),
          start: formatTimerStart(timer.start),
        })}
        message={timer.orderTitle}
      />
      <IntervalFields state={state} />
      <BreakField state={state} />
      <ButtonRow>
        <FormSummary state={state} />
        <IconButton
          icon="trash-outline"
          label={t('time.correction.discard')}
          variant="danger"
          large
          onPress={handleDiscardTimer}
        />
        <Button label={t('time.correction.save')} grow onPress={state.form.handleSubmit(onStop)} />
      </ButtonRow>
    </Sheet>
  );
}
