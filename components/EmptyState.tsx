import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import type { IconName } from '@/components/Icon';
import IconCircle from '@/components/IconCircle';
import Text from '@/components/Text';
import { spacing, type Tone } from '@/constants/theme';

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown; icon?: IconName };
};

export default function EmptyState({ icon, title, hint, tone, action }: Props) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {!!hint && (
        <Text variant="small" color="textSecondary" align="center">
          {hint}
        </Text>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
