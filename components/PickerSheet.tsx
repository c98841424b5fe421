import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import Sheet from '@/components/Sheet';
import type { DateTimePickerProps } from '@/types/adapters/time';

type Props = Omit<DateTimePickerProps, 'mode'> & {
  renderInput: (value: string, onChange: (value: string) => void) => ReactNode;
};

/** A dialog around a picker that has none of its own. The value is reported on Done. */
export default function PickerSheet({ title, value, onConfirm, onCancel, renderInput }: Props) {
  const { t } = useTranslation();
  const [pickedValue, setPickedValue] = useState(value);

  return (
    <Sheet visible title={title} onClose={onCancel}>
      {renderInput(pickedValue, setPickedValue)}
      <Button
        label={t('common.done')}
        disabled={!pickedValue}
        onPress={() => onConfirm(pickedValue)}
      />
    </Sheet>
  );
}
