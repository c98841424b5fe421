import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';

import SelectField from '@/components/SelectField';
import { getLocalDate } from '@/domain/calendar';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';

type Props = {
  label: string;
  /** `2027-01-11`, or `07:30` in time mode, in the company's time zone. Empty when not chosen. */
  value: string;
  onChange: (value: string) => void;
  mode?: 'date' | 'time';
  hint?: string;
  error?: string;
  readOnly?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function DateField({ value, onChange, mode = 'date', ...fieldProps }: Props) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { timeZone, formatDate, formatTime } = useFormat();
  const [pickerValue, setPickerValue] = useState<string | null>(null);
  const isDate = mode === 'date';

  function handlePress(): void {
    Keyboard.dismiss();
    const now = Date.now();
    setPickerValue(value || (isDate ? getLocalDate(now, timeZone) : formatTime(now)));
  }

  function handleConfirm(pickedValue: string): void {
    setPickerValue(null);
    onChange(pickedValue);
  }

  return (
    <>
      <SelectField
        icon={isDate ? 'calendar-outline' : undefined}
        value={isDate && value ? formatDate(value, 'long') : value}
        placeholder={t('time.choose')}
        onPress={handlePress}
        {...fieldProps}
      />
      {pickerValue !== null && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={pickerValue}
          onConfirm={handleConfirm}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
