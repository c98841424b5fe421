import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/Text';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { getDurationMin } from '@/domain/timeEntries';

import { joinParts, useEntryLabels } from '../useEntryLabels';
import type { TimeFormState } from './useTimeForm';

type Props = { state: TimeFormState };

/** What saving will book. It stays beside the button, also when a marked field is scrolled away. */
export default function FormSummary({ state: { values, hasErrors } }: Props) {
  const { t } = useTranslation();
  const { formatInterval, formatHours, formatBreak } = useEntryLabels();
  const details = values
    ? joinParts(formatInterval(values), formatBreak(values.breakMin))
    : t('time.total');
  const durationMin = values ? getDurationMin(values) : -1;

  return (
    <View style={styles.row}>
      <Text
        variant={hasErrors ? 'label' : 'small'}
        color={hasErrors ? 'error' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.details}
      >
        {hasErrors ? t('time.form.checkFields') : details}
      </Text>
      <Text variant="title" tabular maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {durationMin >= 0 ? formatHours(durationMin) : '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1 },
});
