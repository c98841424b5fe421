import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '@/components/Button';
import { getWeek, getWeekNumber, type Week } from '@/domain/calendar';
import { isBooked, type LocalTimeEntry } from '@/domain/timeChanges';
import { isEditable } from '@/domain/timeEntries';
import { sumDurations } from '@/domain/timeTotals';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useTimeActions } from '@/hooks/useTimeActions';
import { useRunningTimer } from '@/hooks/useTimeEntries';
import { useToast } from '@/hooks/useToast';

type Props = { week: Week; entries: readonly LocalTimeEntry[] };

export default function SubmitWeekButton({ week, entries }: Props) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { timeZone, formatDuration } = useFormat();
  const { showToast, showError } = useToast();
  const { submitWeek } = useTimeActions();
  const confirm = useConfirm();
  const timer = useRunningTimer();
  const openEntries = entries.filter(isBooked).filter(isEditable);
  const number = getWeekNumber(week);

  async function handleSubmit(): Promise<void> {
    const skipsTimer = timer && getWeek(timer.start, timeZone) === week;
    const isConfirmed = await confirm({
      title: t('time.submit.title', { number }),
      message: t('time.submit.message', {
        entries: t('time.entryCount', { count: openEntries.length }),
        duration: formatDuration(sumDurations(openEntries)),
      }),
      details: [
        ...(skipsTimer ? [t('time.submit.skipsTimer')] : []),
        ...(entries.every(isBooked) ? [] : [t('time.submit.skipsRefused')]),
      ],
      confirmLabel: t('time.submit.confirm'),
    });
    if (!isConfirmed) return;
    try {
      await submitWeek(week, openEntries);
      haptics.playSuccess();
      showToast(t('time.submit.done', { number }));
    } catch (error) {
      showError(error);
    }
  }

  return <Button label={t('time.submit.action')} style={styles.button} onPress={handleSubmit} />;
}

// With large text the label wraps, so that the footer stays one row.
const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: 160 } });
