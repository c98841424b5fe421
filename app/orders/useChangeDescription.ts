import { useTranslation } from 'react-i18next';

import { formatCoordinates } from '@/domain/geometry';
import { useFormat } from '@/hooks/useFormat';
import { useOrderFormat } from '@/hooks/useOrderFormat';
import type { OrderChanges } from '@/types/orders';

import { useCrewNames } from './useCrewNames';

type FieldValues = { [Name in keyof OrderChanges]-?: NonNullable<OrderChanges[Name]> };
type FieldName = keyof FieldValues;

/** Returns a function that lists changes as text, for example `Status: Paused · Due: 15 Jan`. */
export function useChangeDescription(): (changes: OrderChanges) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatQuantity } = useOrderFormat();
  const getName = useCrewNames();

  const formatters: { [Name in FieldName]: (value: FieldValues[Name]) => string } = {
    title: String,
    client: String,
    description: String,
    locationName: String,
    species: String,
    plannedVolumeM3: (volume) => formatQuantity(volume, 'm3'),
    plannedAreaHa: (area) => formatQuantity(area, 'ha'),
    dueDate: (date) => formatDate(date),
    meetingPoint: formatCoordinates,
    assigneeIds: (ids) => ids.map(getName).join(', '),
    status: (status) => t(`orders.status.${status}`),
    progressPct: (percent) => t('orders.percent', { percent }),
  };

  function formatValue<Name extends FieldName>(name: Name, value?: FieldValues[Name] | null) {
    const text = value === null || value === undefined ? '' : formatters[name](value);
    return text || t('orders.notSet');
  }

  return (changes) =>
    (Object.keys(changes) as FieldName[])
      .map((name) => `${t(`orders.fields.${name}`)}: ${formatValue(name, changes[name])}`)
      .join(' · ');
}
