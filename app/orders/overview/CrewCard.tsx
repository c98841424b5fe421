import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCrewNames } from '@/app/orders/useCrewNames';
import Avatar from '@/components/Avatar';
import ButtonRow from '@/components/ButtonRow';
import Card from '@/components/Card';
import Text from '@/components/Text';
import { spacing, touchTarget } from '@/constants/theme';
import { getFirstName } from '@/domain/text';
import type { Order } from '@/types/models';

type Props = { order: Order };

export default function CrewCard({ order }: Props) {
  const { t } = useTranslation();
  const getName = useCrewNames();
  const members = order.assigneeIds
    .map((id) => ({ id, name: getName(id) }))
    .sort((first, second) => first.name.localeCompare(second.name));

  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('orders.fields.assigneeIds')}
      </Text>
      <ButtonRow>
        {members.map(({ id, name }) => (
          <View key={id} accessible aria-label={name} style={styles.member}>
            <Avatar name={name} />
            <Text variant="caption">{getFirstName(name)}</Text>
          </View>
        ))}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  member: { alignItems: 'center', gap: spacing.xs, minWidth: touchTarget.primary },
});
