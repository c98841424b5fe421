import type { DateTimePickerProps } from '@/types/adapters/time';

type Mode = DateTimePickerProps['mode'];

/** The pickers run in a zone without summer time, so that they show and return plain wall-clock values. */
export const PICKER_TIME_ZONE = 'GMT';

export function toPickerDate(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function fromPickerDate(mode: Mode, date: Date): string {
  const text = date.toISOString();
  return mode === 'date' ? text.slice(0, 10) : text.slice(11, 16);
}
