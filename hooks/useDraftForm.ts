import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { getChangedFields } from '@/domain/changedFields';

import { useDiscardGuard } from './useDiscardGuard';
import { useDraft } from './useDraft';

interface Options<Input, Output> {
  draftKey: string;
  schema: z.ZodType<Output, Input>;
  /** Read once, when the form opens. */
  initialValues: Input;
  onDiscard?(values: Input): unknown;
}

/**
 * A screen's form whose input survives the app being killed, and which asks before it is left.
 * The draft holds only the changed fields, so the others follow the record when it is restored.
 */
export function useDraftForm<Input extends FieldValues, Output>(options: Options<Input, Output>) {
  const [initialValues] = useState(options.initialValues);
  const draft = useDraft<Partial<Input>>(options.draftKey);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(options.schema),
    defaultValues: { ...initialValues, ...draft.initialValue } as DefaultValues<Input>,
  });

  const values = useWatch({ control: form.control }) as Input;
  const changes = useMemo(() => getChangedFields(initialValues, values), [initialValues, values]);
  const isDirty = Object.keys(changes).length > 0;

  useEffect(() => {
    if (isDirty) draft.save(changes);
    else void draft.clear();
  }, [changes, draft, isDirty]);

  const { allowLeave } = useDiscardGuard(isDirty, async () => {
    await draft.clear();
    await options.onDiscard?.(form.getValues());
  });

  /** Call it once the input is saved, before navigating away. */
  async function finishForm(): Promise<void> {
    allowLeave();
    await draft.clear();
  }

  return { form, values, recordId: draft.recordId, finishForm };
}
