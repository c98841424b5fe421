import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import Icon, { type IconName } from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { radius, spacing, toneColors, touchTarget, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type Props = {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the banner one button with a chevron. */
  onPress?: () => void;
  /** An IconButton at the right edge; not together with `onPress`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

export default function Banner({
  title,
  message,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  onPress,
  trailing,
  style,
}: Props) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }, style];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <View
        accessible={!onPress}
        role={tone === 'error' && !onPress ? 'alert' : undefined}
        aria-live="polite"
        style={styles.texts}
      >
        <Text variant={message ? 'strong' : 'label'} color={foreground}>
          {title}
        </Text>
        {!!message && (
          <Text variant="small" color={foreground}>
            {message}
          </Text>
        )}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={bannerStyle}>
        {content}
        <Icon name="chevron-forward" size={20} color={foreground} />
      </Touchable>
    );
  }
  return (
    <View style={bannerStyle}>
      {content}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.minimum,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  trailing: { marginRight: -spacing.md },
});
