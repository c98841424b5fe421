import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import Chip from '@/components/Chip';
import IconButton from '@/components/IconButton';
import ProgressBar from '@/components/ProgressBar';
import Sheet from '@/components/Sheet';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useOrderActions } from '@/hooks/useOrderActions';
import { useToast } from '@/hooks/useToast';
import type { Order } from '@/types/models';

type Props = { order: Order; onClose: () => void };

const STEP = 5;
const PRESETS = [25, 50, 75, 100];

/** Sets the percentage of an order that has no planned quantity. */
export default function ProgressPctSheet({ order, onClose }: Props) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { setProgressPct } = useOrderActions();
  const [percent, setPercent] = useState(order.progressPct);

  function handleSave() {
    if (percent === order.progressPct) return onClose();
    return setProgressPct(order, percent).then(onClose, showError);
  }

  return (
    <Sheet visible title={t('orders.setProgress')} onClose={onClose}>
      <Text variant="small" color="textSecondary">
        {t('orders.setProgressHint')}
      </Text>
      <View style={styles.stepper}>
        <IconButton
          large
          variant="secondary"
          icon="remove"
          label={t('orders.decreaseProgress')}
          disabled={percent === 0}
          onPress={() => setPercent(Math.max(0, percent - STEP))}
        />
        <Text variant="timer" aria-live="polite">
          {t('orders.percent', { percent })}
        </Text>
        <IconButton
          large
          variant="secondary"
          icon="add"
          label={t('orders.increaseProgress')}
          disabled={percent === 100}
          onPress={() => setPercent(Math.min(100, percent + STEP))}
        />
      </View>
      <ProgressBar percent={percent} label={t('orders.tabs.progress')} />
      <ButtonRow role="radiogroup" style={styles.presets}>
        {PRESETS.map((preset) => (
          <Chip
            grow
            key={preset}
            label={t('orders.percent', { percent: preset })}
            selected={percent === preset}
            onPress={() => setPercent(preset)}
          />
        ))}
      </ButtonRow>
      <Button icon="checkmark" label={t('common.save')} onPress={handleSave} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { columnGap: spacing.xs },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
