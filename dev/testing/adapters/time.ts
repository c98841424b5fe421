import { createElement } from 'react';

import type { DateTimePickerProps, TimeAdapters } from '@/types/adapters/time';

/** A test picks a value with `fireEvent.changeText(screen.getByLabelText(PICKER_LABEL), value)`. */
export const PICKER_LABEL = 'Date and time picker';

function TestDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return createElement('TextInput', { 'aria-label': PICKER_LABEL, value, onChangeText: onConfirm });
}

export function createTimeTestAdapters() {
  return { DateTimePicker: TestDateTimePicker } satisfies TimeAdapters;
}
