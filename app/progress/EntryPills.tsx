import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenMapsApp } from '@/app/maps/useOpenMapsApp';
import ButtonRow from '@/components/ButtonRow';
import Pill from '@/components/Pill';
import Touchable from '@/components/Touchable';
import { spacing, touchTarget } from '@/constants/theme';
import { useOrderFormat } from '@/hooks/useOrderFormat';
import type { LocalProgressEntry } from '@/types/orders';

type Props = { entry: LocalProgressEntry };

export default function EntryPills({ entry: { volumeM3, areaHa, location, voidedAt } }: Props) {
  const { t } = useTranslation();
  const { formatQuantity } = useOrderFormat();
  const openMapsApp = useOpenMapsApp();
  if (volumeM3 === null && areaHa === null && location === null) return null;

  const tone = voidedAt === null ? 'primary' : 'neutral';
  return (
    <ButtonRow style={styles.pills}>
      {volumeM3 !== null && (
        <Pill tone={tone} icon="cube-outline" label={formatQuantity(volumeM3, 'm3')} />
      )}
      {areaHa !== null && (
        <Pill tone={tone} icon="scan-outline" label={formatQuantity(areaHa, 'ha')} />
      )}
      {location && (
        <Touchable
          aria-label={t('progress.navigate')}
          onPress={() => openMapsApp(location)}
          style={styles.location}
        >
          <Pill
            icon="navigate-outline"
            label={
              location.accuracyM === null
                ? t('progress.location')
                : t('progress.accuracyShort', { meters: Math.round(location.accuracyM) })
            }
          />
        </Touchable>
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  pills: { alignItems: 'center', gap: spacing.xs },
  // The touch target extends beyond the row instead of making it taller.
  location: {
    paddingVertical: spacing.md,
    minHeight: touchTarget.minimum,
    marginVertical: -spacing.md,
  },
});
