import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import Touchable from '@/components/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { createStyles, useTheme } from '@/hooks/useTheme';

type Props = { disabled: boolean; onPress: () => Promise<void> };

export default function ShutterButton({ disabled, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { runAction, isRunning } = useSingleFlight(onPress);
  const isBusy = disabled || isRunning;

  return (
    <Touchable
      aria-label={t('photos.capture')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => void runAction()}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.mediaBackground} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    width: 88,
    height: 88,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onMedia,
    borderRadius: radius.full,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.onMedia,
  },
}));
