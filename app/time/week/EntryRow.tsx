import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon, { type IconName } from '@/components/Icon';
import IconCircle from '@/components/IconCircle';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { ROW_TITLE_MAX_FONT_SCALE, spacing, type ColorName } from '@/constants/theme';
import type { LocalTimeEntry } from '@/domain/timeChanges';
import type { Interval } from '@/domain/timeEntries';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { TimeEntry } from '@/types/models';

import { joinParts, TYPE_ICONS, useEntryLabels } from '../useEntryLabels';

type Props = {
  entry: TimeEntry & Interval & Partial<Pick<LocalTimeEntry, 'syncState'>>;
  onPress?: () => void;
};

type Mark = { icon: IconName; color: ColorName };

const STATUS_MARKS: Record<TimeEntry['status'], Mark> = {
  draft: { icon: 'create-outline', color: 'textSecondary' },
  submitted: { icon: 'lock-closed-outline', color: 'primary' },
  approved: { icon: 'checkmark-circle-outline', color: 'success' },
  returned: { icon: 'arrow-undo-outline', color: 'error' },
};

export default function EntryRow({ entry, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { formatInterval, formatBreak, getMachineName } = useEntryLabels();
  const isNarrow = useIsNarrow();
  const isRefused = entry.syncState === 'failed';
  const Row = onPress ? Touchable : View;

  return (
    <Row onPress={onPress} style={styles.row}>
      {!isNarrow && (
        <IconCircle icon={TYPE_ICONS[entry.type]} tone={isRefused ? 'error' : 'primary'} />
      )}
      <View style={styles.texts}>
        <View style={isNarrow ? styles.wrappingLine : styles.titleLine}>
          <Text
            variant="strong"
            maxFontSizeMultiplier={ROW_TITLE_MAX_FONT_SCALE}
            style={styles.text}
          >
            {entry.orderTitle}
          </Text>
          <Text variant="strong" tabular style={isRefused && styles.refused}>
            {formatDuration(entry.durationMin)}
          </Text>
        </View>
        <View style={styles.wrappingLine}>
          <Text variant="small" color="textSecondary" style={styles.text}>
            {joinParts(
              formatInterval(entry),
              getMachineName(entry.machineId),
              formatBreak(entry.breakMin),
            )}
          </Text>
          {entry.syncState === 'local' && (
            <StatusMark icon="cloud-upload-outline" color="warning" label={t('common.pending')} />
          )}
          {isRefused ? (
            <StatusMark icon="refresh" color="error" label={t('time.refused')} />
          ) : (
            <StatusMark
              {...STATUS_MARKS[entry.status]}
              label={t(`time.statuses.${entry.status}`)}
            />
          )}
        </View>
        {entry.status === 'returned' && (
          <Text variant="label" color="error">
            {t('time.returned.comment', { comment: entry.returnComment })}
          </Text>
        )}
      </View>
    </Row>
  );
}

function StatusMark({ icon, color, label }: Mark & { label: string }) {
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="small" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  refused: { textDecorationLine: 'line-through' },
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: 2,
  },
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
