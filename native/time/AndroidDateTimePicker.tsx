import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '@/types/adapters/time';

import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from './pickerValues';

const MONDAY = 1;

/** Uses the imperative API, because the library's component resets its dialog on each render. */
export default function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const handleValueChange = useEffectEvent((date: Date) => onConfirm(fromPickerDate(mode, date)));
  const handleDismiss = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
}
