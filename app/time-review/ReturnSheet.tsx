import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { joinParts, useEntryLabels } from '@/app/time/useEntryLabels';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Field from '@/components/Field';
import FormTextField from '@/components/FormTextField';
import Icon from '@/components/Icon';
import ListRow from '@/components/ListRow';
import Sheet from '@/components/Sheet';
import { MAX_RETURN_COMMENT_LENGTH } from '@/constants/time';
import { countCodePoints } from '@/domain/text';
import type { Interval } from '@/domain/timeEntries';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { TimeEntry } from '@/types/models';

type Props = {
  name: string;
  /** All are selected at first. */
  entries: readonly (TimeEntry & Interval)[];
  onReturn: (entries: TimeEntry[], comment: string) => Promise<void>;
  onClose: () => void;
};

export default function ReturnSheet({ name, entries, onReturn, onClose }: Props) {
  const { t } = useTranslation();
  const { formatDayAndInterval, formatHours } = useEntryLabels();
  const { getErrorMessage } = useErrorMessage();
  const confirmDiscard = useConfirmDiscard();

  const schema = z.object({
    entryIds: z.array(z.string()).min(1, t('time.review.chooseEntry')),
    comment: z
      .string()
      .trim()
      .min(1, t('common.required'))
      .refine(
        (comment) => countCodePoints(comment) <= MAX_RETURN_COMMENT_LENGTH,
        t('common.tooLong', { max: MAX_RETURN_COMMENT_LENGTH }),
      ),
  });
  const { control, formState, getValues, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { entryIds: entries.map(({ id }) => id), comment: '' },
  });
  const { field: selection, fieldState } = useController({ control, name: 'entryIds' });
  const selectedEntries = entries.filter(({ id }) => selection.value.includes(id));

  function handleToggle(entryId: string): void {
    const otherIds = selection.value.filter((id) => id !== entryId);
    selection.onChange(selection.value.includes(entryId) ? otherIds : [...otherIds, entryId]);
  }

  const handleReturn = handleSubmit(({ comment }) =>
    onReturn(selectedEntries, comment).catch((error: unknown) =>
      setError('root', { message: getErrorMessage(error) }),
    ),
  );

  async function handleClose(): Promise<void> {
    if (getValues('comment').trim() === '' || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet visible title={t('time.review.returnTitle', { name })} onClose={handleClose}>
      <Field label={t('time.review.returnWhich')} error={fieldState.error?.message}>
        <View>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              role="checkbox"
              aria-checked={selectedEntries.includes(entry)}
              title={formatDayAndInterval(entry)}
              subtitle={joinParts(formatHours(entry.durationMin), entry.orderTitle)}
              trailing={
                <Icon
                  name={selectedEntries.includes(entry) ? 'checkbox' : 'square-outline'}
                  size={26}
                  color="primary"
                />
              }
              onPress={() => handleToggle(entry.id)}
            />
          ))}
        </View>
      </Field>
      <FormTextField
        control={control}
        name="comment"
        label={t('time.review.comment')}
        hint={t('time.review.commentHint', { name })}
        multiline
      />
      {formState.errors.root?.message && (
        <Banner tone="error" title={formState.errors.root.message} />
      )}
      <Button
        label={t('time.review.returnCount', { count: selectedEntries.length })}
        icon="arrow-undo-outline"
        onPress={handleReturn}
      />
    </Sheet>
  );
}
