import { useTranslation } from 'react-i18next';

import { useMachines } from '@/hooks/useMachines';
import { useOptionPicker } from '@/hooks/useOptionPicker';

/** Both pickers resolve to undefined when the user cancels. */
export function useActivityPicker() {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const activeMachines = useMachines().data?.filter((machine) => machine.active) ?? [];
  const machineOptions = activeMachines.map(({ id, name }) => ({ label: name, value: id }));

  return {
    activeMachines,
    pickMachine: () => pickOption({ title: t('time.form.machine'), options: machineOptions }),
    /** Resolves to a machine's id, or to null for Work. */
    pickActivity: () =>
      pickOption<string | null>({
        title: t('time.timer.activityTitle'),
        options: [{ label: t('time.types.work'), value: null }, ...machineOptions],
      }),
  };
}
