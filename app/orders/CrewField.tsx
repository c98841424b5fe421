import { useTranslation } from 'react-i18next';

import ButtonRow from '@/components/ButtonRow';
import Chip from '@/components/Chip';
import Field from '@/components/Field';
import { useColleagues } from '@/hooks/useColleagues';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { useCrewNames } from './useCrewNames';

type Props = {
  value: string[];
  onChange: (assigneeIds: string[]) => void;
  /** The crew before editing. Its members are listed even if they are deactivated. */
  initialIds: string[];
  createdBy: string | null;
};

export default function CrewField({ value, onChange, initialIds, createdBy }: Props) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const getName = useCrewNames();
  const activeIds = (useColleagues().data ?? []).filter(({ active }) => active).map(({ id }) => id);
  const listedIds = [...new Set([user.id, ...initialIds, ...activeIds, ...value])];

  function handleToggle(id: string) {
    const ids = value.includes(id) ? value.filter((other) => other !== id) : [...value, id];
    // The server sorts the ids. In any other order, the same crew would count as a change.
    onChange(ids.sort());
  }

  return (
    <Field label={t('orders.fields.assigneeIds')} hint={t('orders.crewHint')}>
      <ButtonRow>
        {listedIds.map((id) => {
          const isSelected = value.includes(id);
          // The creator is always assigned, and a lead who left the crew would lose the order.
          const isLocked = isSelected && (id === user.id || id === createdBy);
          const selectedIcon = isLocked ? 'lock-closed' : 'checkmark';
          return (
            <Chip
              key={id}
              role="checkbox"
              label={id === user.id ? t('orders.you', { name: getName(id) }) : getName(id)}
              icon={isSelected ? selectedIcon : 'add'}
              selected={isSelected}
              disabled={isLocked}
              onPress={() => handleToggle(id)}
            />
          );
        })}
      </ButtonRow>
    </Field>
  );
}
