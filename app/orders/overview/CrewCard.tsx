import { useTranslation } from 'react-i18next';

import { useCrewNames } from '@/app/orders/useCrewNames';
import ButtonRow from '@/components/ButtonRow';
import Card from '@/components/Card';
import type { Order } from '@/types/models';

import CardHeading from './CardHeading';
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
      <CardHeading
        title={t('orders.fields.assigneeIds')}
        editLabel={t('orders.editCrew')}
        onEdit={onEdit}
      />
      <ButtonRow>
        {members.map(({ id, name }) => (
          <CrewMember key={id} userId={id} name={name} />
        ))}
      </ButtonRow>
    </Card>
  );
}
