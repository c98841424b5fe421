import { useTranslation } from 'react-i18next';

import ButtonRow from '@/components/ButtonRow';
import Chip from '@/components/Chip';
import SelectField from '@/components/SelectField';

import { useActivityPicker } from '../useActivityPicker';
import { TYPE_ICONS, useEntryLabels } from '../useEntryLabels';
import type { TimeFormState } from './useTimeForm';

type Props = { state: TimeFormState; readOnly?: boolean };

const TYPES = ['work', 'machine'] as const;

/** Work or Machine, and which machine. */
export default function ActivityFields({ state: { form, fields, getError }, readOnly }: Props) {
  const { t } = useTranslation();
  const { getMachineName } = useEntryLabels();
  const { activeMachines, pickMachine } = useActivityPicker();
  const hasMachines = activeMachines.length > 0;

  async function handlePickMachine(): Promise<void> {
    const machineId = hasMachines ? await pickMachine() : undefined;
    if (machineId) form.setValue('machineId', machineId);
  }

  function handleTypeChange(type: (typeof TYPES)[number]): void {
    form.setValue('type', type);
    if (type === 'machine' && !fields.machineId) void handlePickMachine();
  }

  return (
    <>
      <ButtonRow role="radiogroup" aria-label={t('time.form.type')}>
        {TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`time.types.${type}`)}
            icon={TYPE_ICONS[type]}
            selected={fields.type === type}
            grow
            disabled={readOnly}
            onPress={() => handleTypeChange(type)}
          />
        ))}
      </ButtonRow>
      {fields.type === 'machine' && (
        <SelectField
          label={t('time.form.machine')}
          icon={TYPE_ICONS.machine}
          value={getMachineName(fields.machineId)}
          placeholder={t('time.choose')}
          hint={hasMachines || fields.machineId ? undefined : t('time.form.noMachines')}
          error={getError('machineId')}
          readOnly={readOnly}
          onPress={handlePickMachine}
        />
      )}
    </>
  );
}
