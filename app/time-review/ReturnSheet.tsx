import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { joinParts, useEntryLabels } from '@/app/time/useEntryLabels';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import FormTextField from '@/components/FormTextField';
import Sheet from '@/components/Sheet';
import { MAX_RETURN_COMMENT_LENGTH } from '@/constants/time';
import { countCodePoints } from '@/domain/text';
import type { Interval } from '@/domain/timeEntries';
import { sumDurations } from '@/domain/timeTotals';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { TimeEntry } from '@/types/models';

type Props = {
  name: string;
  entries: readonly (TimeEntry & Interval)[];
  onReturn: (comment: string) => Promise<void>;
  onClose: () => void;
};

export default function ReturnSheet({ name, entries, onReturn, onClose }: Props) {
  const { t } = useTranslation();
  const { formatDayAndInterval, formatHours } = useEntryLabels();
  const { getErrorMessage } = useErrorMessage();
  const confirmDiscard = useConfirmDiscard();
  const singleEntry = entries.length === 1 ? entries[0] : undefined;
  const subject = singleEntry
    ? formatDayAndInterval(singleEntry)
    : t('time.entryCount', { count: entries.length });

  const schema = z.object({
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
    defaultValues: { comment: '' },
  });

  const handleReturn = handleSubmit(({ comment }) =>
    onReturn(comment).catch((error: unknown) =>
      setError('root', { message: getErrorMessage(error) }),
    ),
  );

  async function handleClose(): Promise<void> {
    if (getValues('comment').trim() === '' || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet visible title={t('time.review.returnTitle', { name })} onClose={handleClose}>
      <Banner
        icon="time-outline"
        title={joinParts(subject, formatHours(sumDurations(entries)))}
        message={singleEntry?.orderTitle ?? t('time.review.singleEntryHint')}
      />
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
        label={t('time.review.returnCount', { count: entries.length })}
        icon="arrow-undo-outline"
        onPress={handleReturn}
      />
    </Sheet>
  );
}
