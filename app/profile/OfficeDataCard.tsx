import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '@/components/Avatar';
import Card from '@/components/Card';
import Divider from '@/components/Divider';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { CurrentUser } from '@/types/models';

import LabeledValue from './LabeledValue';

type Props = { user: CurrentUser };

export default function OfficeDataCard({ user }: Props) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={user.displayName} size={56} />
        <View style={styles.flexible}>
          <Text role="heading" variant="heading">
            {user.displayName}
          </Text>
          <Text variant="small" color="textSecondary">
            {t(`common.roles.${user.role}`)} · {user.teamName}
          </Text>
        </View>
      </View>
      <Divider />
      <LabeledValue label={t('profile.email')} value={user.email} />
      <View style={styles.values}>
        <LabeledValue label={t('profile.phone')} value={user.phone ?? t('profile.notSet')} />
        <LabeledValue label={t('profile.personnelNumber')} value={user.personnelNumber} />
      </View>
      <View style={styles.hint}>
        <Icon name="lock-closed-outline" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.flexible}>
          {t('profile.officeHint')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2 * spacing.lg, rowGap: spacing.md },
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexible: { flex: 1 },
});
