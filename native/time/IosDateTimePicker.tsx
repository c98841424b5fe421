import NativePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import PickerSheet from '@/components/PickerSheet';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/types/adapters/time';

import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from './pickerValues';

export default function IosDateTimePicker({ mode, ...sheetProps }: DateTimePickerProps) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();

  return (
    <PickerSheet
      {...sheetProps}
      renderInput={(value, onChange) => (
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={toPickerDate(mode, value)}
          timeZoneName={PICKER_TIME_ZONE}
          // Both locales have a 24-hour clock and weeks that begin on Monday.
          locale={i18n.language === 'de' ? 'de-DE' : 'en-GB'}
          accentColor={colors.accent}
          onValueChange={(_event, date) => onChange(fromPickerDate(mode, date))}
          style={styles.picker}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
