import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { getDurationMin, type Interval } from '@/domain/timeEntries';
import { getSplitParts, validateSplitParts } from '@/domain/timeSplit';
import type { TimeEntry } from '@/types/models';

import { joinParts, TYPE_ICONS, useEntryLabels } from '../useEntryLabels';

type Props = {
  workEntry: TimeEntry & Interval;
  machineInterval: Interval;
  onSplit: () => Promise<void>;
};

export default function SplitOffer({ workEntry, machineInterval, onSplit }: Props) {
  const { t } = useTranslation();
  const { formatInterval, formatHours, formatBreak } = useEntryLabels();
  const parts = getSplitParts(workEntry, machineInterval);
  if (validateSplitParts(parts)) return null;

  return (
    <Card tone="primary">
      <Text role="heading" variant="strong">
        {t('time.split.title')}
      </Text>
      <Text variant="small" color="textSecondary">
        {t('time.split.message')}
      </Text>
      {parts.map((part) => {
        const type = part.role === 'machine' ? 'machine' : 'work';
        return (
          <View key={part.role} style={styles.part}>
            <Icon name={TYPE_ICONS[type]} size={18} color="primary" />
            <Text variant="small" tabular style={styles.partLabel}>
              {joinParts(formatInterval(part), t(`time.types.${type}`), formatBreak(part.breakMin))}
            </Text>
            <Text variant="label" tabular>
              {formatHours(getDurationMin(part))}
            </Text>
          </View>
        );
      })}
      <Button
        label={t('time.split.action')}
        icon="cut-outline"
        variant="secondary"
        onPress={onSplit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  partLabel: { flex: 1 },
});
