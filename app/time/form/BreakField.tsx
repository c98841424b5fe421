import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ButtonRow from '@/components/ButtonRow';
import Chip from '@/components/Chip';
import TextField from '@/components/TextField';
import { BREAK_PRESETS_MIN } from '@/constants/time';

import type { TimeFormState } from './useTimeForm';

type Props = { state: TimeFormState; readOnly?: boolean };

export default function BreakField({ state: { form, fields, getError }, readOnly }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        label={t('time.form.break')}
        value={fields.breakMin}
        onChangeText={(text) => form.setValue('breakMin', text)}
        error={getError('breakMin')}
        unit={t('time.form.minuteUnit')}
        inputMode="numeric"
        maxLength={4}
        selectTextOnFocus
        readOnly={readOnly}
      />
      {!readOnly && (
        <ButtonRow role="radiogroup" style={styles.presets}>
          {BREAK_PRESETS_MIN.map((count) => (
            <Chip
              key={count}
              label={count === 0 ? t('time.form.noBreak') : t('time.form.breakPreset', { count })}
              selected={Number(fields.breakMin) === count}
              grow
              onPress={() => form.setValue('breakMin', String(count))}
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({ presets: { marginTop: -4 } });
