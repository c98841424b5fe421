import type { ComponentType } from 'react';

/** Values are wall-clock text (`2027-01-11` or `07:30`), so the device's time zone plays no part. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
};

export interface TimeAdapters {
  /** Shows the platform's picker for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
