import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { COMPACT_MAX_FONT_SCALE, spacing, touchTarget } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import type { OrderTab } from '@/types/routes/orders';

type Props = { value: OrderTab; onChange: (tab: OrderTab) => void };

const TABS: OrderTab[] = ['overview', 'documents', 'map', 'progress'];

export default function OrderTabs({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={styles.tab}
        >
          <Text
            variant="label"
            color={tab === value ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t(`orders.tabs.${tab}`)}
          </Text>
          {tab === value && <View style={styles.indicator} />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchTarget.minimum,
    minHeight: touchTarget.minimum,
    paddingHorizontal: spacing.xs,
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
  },
}));
