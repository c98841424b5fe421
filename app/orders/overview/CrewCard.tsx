import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import SplitRow from '@/app/orders/SplitRow';
import { useCrewNames } from '@/app/orders/useCrewNames';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import Card from '@/components/Card';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Order } from '@/types/models';

import CrewMember from './CrewMember';

type Props = { order: Order; onEdit?: () => void };

export default function CrewCard({ order, onEdit }: Props) {
  const { t } = useTranslation();
  const getName = useCrewNames();
  const members = order.assigneeIds
    .map((id) => ({ id, name: getName(id) }))
    .sort((first, second) => first.name.localeCompare(second.name));

  return (
    <Card>
      <SplitRow>
        <Text role="heading" variant="strong">
          {t('orders.fields.assigneeIds')}
        </Text>
        {onEdit && (
          <Button
            variant="text"
            label={t('common.edit')}
            aria-label={t('orders.editCrew')}
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </SplitRow>
      <ButtonRow>
        {members.map(({ id, name }) => (
          <CrewMember key={id} userId={id} name={name} />
        ))}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  editButton: { marginVertical: -spacing.md },
});
