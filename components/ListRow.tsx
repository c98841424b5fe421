import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import Icon, { type IconName } from '@/components/Icon';
import IconCircle from '@/components/IconCircle';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { ROW_TITLE_MAX_FONT_SCALE, spacing, touchTarget, type Tone } from '@/constants/theme';

type Props = Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an Avatar. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  /** Rendered below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
};

export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
  ...accessibilityProps
}: Props) {
  const content = (
    <>
      {leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="strong" maxFontSizeMultiplier={ROW_TITLE_MAX_FONT_SCALE}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={20} color="textSecondary" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.primary,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
