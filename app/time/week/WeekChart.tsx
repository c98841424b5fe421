import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '@/components/Card';
import Text from '@/components/Text';
import { COMPACT_MAX_FONT_SCALE, radius, spacing, type ColorName } from '@/constants/theme';
import { getLocalDate, getWeekDates, type Week } from '@/domain/calendar';
import { getTotals, groupByDay } from '@/domain/timeTotals';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNow } from '@/hooks/useNow';
import { createStyles, useTheme } from '@/hooks/useTheme';
import type { TimeEntry } from '@/types/models';

type Props = { week: Week; entries: readonly TimeEntry[] };
type TotalProps = { label: string; durationMin: number; color?: ColorName };

const BAR_HEIGHT = 76;
/** Seven columns leave no room for larger text. Each day's heading repeats its total. */
const COLUMN_MAX_FONT_SCALE = 1;

export default function WeekChart({ week, entries }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dailyTargetMin } = useCurrentUser();
  const { timeZone, formatDate, formatDuration } = useFormat();
  const today = getLocalDate(useNow(), timeZone);
  const isNarrow = useIsNarrow();
  const weekTotals = getTotals(entries);
  const days = groupByDay(entries, timeZone);
  const columns = getWeekDates(week).map((date) => ({
    date,
    ...getTotals(days.find((day) => day.date === date)?.entries ?? []),
  }));
  const scaleMin = Math.max(1, dailyTargetMin, ...columns.map(({ totalMin }) => totalMin));
  const getHeight = (durationMin: number) => (durationMin / scaleMin) * BAR_HEIGHT;

  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <Total
          label={t(isNarrow ? 'time.types.work' : 'time.week.workTotal')}
          durationMin={weekTotals.workMin}
          color="chartWork"
        />
        <Total
          label={t(isNarrow ? 'time.types.machine' : 'time.week.machineTotal')}
          durationMin={weekTotals.machineMin}
          color="chartMachine"
        />
        <Total label={t('time.total')} durationMin={weekTotals.totalMin} />
      </View>
      <View style={styles.columns}>
        {columns.map(({ date, workMin, machineMin, totalMin }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={`${formatDate(date, 'weekday')}: ${formatDuration(totalMin)}`}
            style={styles.column}
          >
            <Text
              variant="captionStrong"
              tabular
              numberOfLines={1}
              maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
            >
              {totalMin > 0 ? formatDuration(totalMin) : '–'}
            </Text>
            <View style={styles.bar}>
              <View style={[styles.work, { height: getHeight(workMin) }]} />
              <View style={[styles.machine, { height: getHeight(machineMin) }]} />
            </View>
            <Text
              variant={date === today ? 'captionStrong' : 'caption'}
              color={date === today ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
              style={date === today && styles.today}
            >
              {formatDate(date, 'weekdayMin')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function Total({ label, durationMin, color }: TotalProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const duration = useFormat().formatDuration(durationMin);

  return (
    <View accessible role="group" aria-label={`${label}: ${duration}`}>
      <View style={styles.legend}>
        {color && <View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
      <Text variant="title" tabular maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {duration}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  columns: { flexDirection: 'row', marginHorizontal: -spacing.md },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: 26,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.background,
  },
  work: { backgroundColor: colors.chartWork },
  machine: { backgroundColor: colors.chartMachine },
  today: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: radius.input,
    backgroundColor: colors.primary,
  },
}));
