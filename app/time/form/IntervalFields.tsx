import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import DateField from '@/components/DateField';
import Field from '@/components/Field';
import Text from '@/components/Text';
import TextField from '@/components/TextField';
import { spacing } from '@/constants/theme';
import { addDays, getLocalDate, type LocalDate, type LocalTime } from '@/domain/calendar';
import { findOverlaps, getDurationMin } from '@/domain/timeEntries';
import { toDurationFields } from '@/domain/timeForm';
import { useFormat } from '@/hooks/useFormat';

import { joinParts, useEntryLabels } from '../useEntryLabels';
import type { TimeFormState } from './useTimeForm';

type Props = {
  state: TimeFormState;
  /** Gives a duration its start, until the user picks one. */
  proposeStart?: (date: LocalDate) => LocalTime;
  readOnly?: boolean;
};

/** The width of hours and minutes at the default font size. They wrap as a pair. */
const DURATION_WIDTH = 148;

/** The date, and either start and end or start and duration. */
export default function IntervalFields({ state, proposeStart, readOnly }: Props) {
  const { t } = useTranslation();
  const { timeZone, formatDate, formatTime } = useFormat();
  const { formatInterval } = useEntryLabels();
  const { fontScale } = useWindowDimensions();
  const [isStartPicked, setIsStartPicked] = useState(false);
  const { form, fields, values, others, hasOverlap, getError } = state;
  const isDuration = fields.endInput === 'duration';
  const endDate = values ? getLocalDate(values.end, timeZone) : fields.date;
  const overlaps = hasOverlap && values ? findOverlaps(values, others) : [];

  function applyProposedStart(date: LocalDate): void {
    if (proposeStart && !isStartPicked) form.setValue('startTime', proposeStart(date));
  }

  function handleDateChange(date: LocalDate): void {
    form.setValue('date', date);
    if (isDuration) applyProposedStart(date);
  }

  function handleStartChange(time: LocalTime): void {
    setIsStartPicked(true);
    form.setValue('startTime', time);
  }

  function handleUseDuration(): void {
    if (values) {
      const { durationHours, durationMinutes } = toDurationFields(
        Math.max(0, getDurationMin(values)),
      );
      form.setValue('durationHours', durationHours);
      form.setValue('durationMinutes', durationMinutes);
    }
    applyProposedStart(fields.date);
    form.setValue('endInput', 'duration');
  }

  function handleUseEndTime(): void {
    if (values) form.setValue('endTime', formatTime(values.end));
    form.setValue('endInput', 'endTime');
  }

  const renderDurationField = (name: 'durationHours' | 'durationMinutes', label: string) => (
    <TextField
      label={label}
      value={fields[name]}
      onChangeText={(text) => form.setValue(name, text)}
      inputMode="numeric"
      maxLength={2}
      selectTextOnFocus
      style={styles.durationField}
    />
  );

  return (
    <>
      <DateField
        label={t('time.form.date')}
        value={fields.date}
        onChange={handleDateChange}
        readOnly={readOnly}
      />
      <View style={styles.times}>
        <Field error={getError('startTime') ?? getError('endTime')}>
          <ButtonRow>
            <DateField
              mode="time"
              label={t('time.form.start')}
              value={fields.startTime}
              onChange={handleStartChange}
              readOnly={readOnly}
              style={styles.timeField}
            />
            {isDuration ? (
              <View style={[styles.duration, { flexBasis: DURATION_WIDTH * fontScale }]}>
                {renderDurationField('durationHours', t('time.form.hours'))}
                {renderDurationField('durationMinutes', t('time.form.minutes'))}
              </View>
            ) : (
              <DateField
                mode="time"
                label={t('time.form.end')}
                value={fields.endTime}
                onChange={(time) => form.setValue('endTime', time)}
                readOnly={readOnly}
                style={styles.timeField}
              />
            )}
          </ButtonRow>
        </Field>
        {endDate !== fields.date && (
          <Text variant="small" color="textSecondary">
            {t(endDate === addDays(fields.date, 1) ? 'time.form.endsNextDay' : 'time.form.endsOn', {
              date: formatDate(endDate),
            })}
          </Text>
        )}
        {overlaps.map((entry) => (
          <Text key={entry.id} variant="small" color="textSecondary">
            {joinParts(formatInterval(entry), entry.orderTitle)}
          </Text>
        ))}
        {!readOnly && (
          <Button
            variant="text"
            icon="swap-horizontal"
            label={t(isDuration ? 'time.form.enterEnd' : 'time.form.enterDuration')}
            onPress={isDuration ? handleUseEndTime : handleUseDuration}
            style={styles.modeButton}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  times: { gap: spacing.xs },
  timeField: { flexGrow: 1, minWidth: 120 },
  duration: { flexDirection: 'row', flexGrow: 2, gap: spacing.sm },
  durationField: { flex: 1 },
  modeButton: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
