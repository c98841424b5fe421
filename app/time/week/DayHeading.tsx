import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Pill from '@/components/Pill';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { LocalDate } from '@/domain/calendar';
import type { WorkingTimeHint } from '@/domain/workingTimeHints';
import { useFormat } from '@/hooks/useFormat';

type Props = { date: LocalDate; totalMin: number; hints?: readonly WorkingTimeHint[] };

export default function DayHeading({ date, totalMin, hints = [] }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormat();

  return (
    <View style={styles.heading}>
      <View style={styles.labels}>
        <Text role="heading" variant="strong">
          {formatDate(date, 'long')}
        </Text>
        {hints
          .filter((hint) => hint.date === date)
          .map(({ kind }) => (
            <Pill
              key={kind}
              tone="warning"
              icon="alert-circle-outline"
              label={t(`time.hints.${kind}`)}
            />
          ))}
      </View>
      <Text variant="strong" tabular style={styles.total}>
        {formatDuration(totalMin)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 26,
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  total: { paddingTop: 2 },
});
