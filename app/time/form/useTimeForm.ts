import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { getWeekOfDate } from '@/domain/calendar';
import type { LocalTimeEntry } from '@/domain/timeChanges';
import { isFinished } from '@/domain/timeEntries';
import {
  createTimeFormSchema,
  resolveTimeForm,
  type TimeForm,
  type TimeFormContext,
  type TimeFormErrorCode,
  type TimeFormIssue,
} from '@/domain/timeForm';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useTimeEntries } from '@/hooks/useTimeEntries';

export type TimeFormOptions = {
  defaultValues: TimeForm;
  /** The entry or timer that the form changes. */
  original?: TimeFormContext['original'] & { id: string };
  /** Checked for overlaps in place of the user's current entries. */
  precedingEntries?: LocalTimeEntry[];
  /** Shows errors before the first attempt to save. */
  validatesAtOnce?: boolean;
  /** Why the server refused `defaultValues`. It is shown until a field changes, and allows saving. */
  serverIssue?: TimeFormIssue;
};

export type TimeFormState = ReturnType<typeof useTimeForm>;

export function useTimeForm({
  defaultValues,
  original,
  precedingEntries,
  validatesAtOnce,
  serverIssue,
}: TimeFormOptions) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  const [week, setWeek] = useState(getWeekOfDate(defaultValues.date));
  const entries = useTimeEntries(week);
  const others = useMemo(
    () => (precedingEntries ?? entries).filter(isFinished).filter(({ id }) => id !== original?.id),
    [entries, precedingEntries, original?.id],
  );
  const context = { timeZone, original, others };

  const form = useForm({ defaultValues, resolver: zodResolver(createTimeFormSchema(context)) });
  const { control, formState, trigger } = form;
  // Every field has a default value, so none is undefined.
  const fields = useWatch({ control }) as TimeForm;
  if (getWeekOfDate(fields.date) !== week) setWeek(getWeekOfDate(fields.date));

  // The rules span several fields, and react-hook-form would recheck only the changed one.
  const showsErrors = validatesAtOnce || formState.isSubmitted;
  useEffect(() => {
    if (showsErrors) void trigger();
  }, [showsErrors, trigger, fields, others]);

  const shownServerIssue = shallow(fields, defaultValues) ? serverIssue : undefined;

  function getErrorCode(field: keyof TimeForm): TimeFormErrorCode | undefined {
    const localCode = formState.errors[field]?.message as TimeFormErrorCode | undefined;
    return localCode ?? (shownServerIssue?.field === field ? shownServerIssue.code : undefined);
  }

  function getError(field: keyof TimeForm): string | undefined {
    const code = getErrorCode(field);
    switch (code) {
      case undefined:
        return undefined;
      case 'order_required':
      case 'end_required':
      case 'duration_invalid':
      case 'time_does_not_exist':
        return t(`time.form.errors.${code}`);
      default:
        return t(`errors.${code}`);
    }
  }

  return {
    form,
    fields,
    others,
    /** What the fields stand for, whether or not it obeys the rules. */
    values: resolveTimeForm(fields, context).values,
    hasErrors: Object.keys(formState.errors).length > 0 || shownServerIssue !== undefined,
    hasOverlap: getErrorCode('endTime') === 'time_entry_overlap',
    getError,
  };
}
