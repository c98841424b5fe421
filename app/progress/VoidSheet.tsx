import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createRequiredTextSchema } from '@/app/orders/fieldSchemas';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import Chip from '@/components/Chip';
import FormTextField from '@/components/FormTextField';
import Sheet from '@/components/Sheet';
import Text from '@/components/Text';
import { MAX_VOID_REASON_LENGTH } from '@/constants/orders';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useProgressActions } from '@/hooks/useProgress';
import { useToast } from '@/hooks/useToast';
import type { Order } from '@/types/models';
import type { LocalProgressEntry } from '@/types/orders';

import EntryPills from './EntryPills';

type Props = { order: Order; entry: LocalProgressEntry; onClose: () => void };

export default function VoidSheet({ order, entry, onClose }: Props) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const confirmDiscard = useConfirmDiscard();
  const { voidProgress } = useProgressActions();
  const presets = Object.values(t('progress.voidPresets', { returnObjects: true }));
  const form = useForm({
    resolver: zodResolver(
      z.object({ reason: createRequiredTextSchema(t, MAX_VOID_REASON_LENGTH) }),
    ),
    defaultValues: { reason: '' },
  });

  const handleVoid = form.handleSubmit(({ reason }) => {
    const payload = { orderId: order.id, orderTitle: order.title, entryId: entry.id, reason };
    return voidProgress(payload).then(onClose, showError);
  });

  async function handleClose() {
    const reason = form.getValues('reason');
    const hasTypedText = reason !== '' && !presets.includes(reason);
    if (!hasTypedText || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet visible title={t('progress.voidTitle')} onClose={handleClose}>
      <Text numberOfLines={2}>{entry.note}</Text>
      <EntryPills entry={entry} />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('progress.voidReason')}
        hint={t('progress.voidHint')}
      />
      <ButtonRow>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={preset}
            onPress={() => form.setValue('reason', preset, { shouldValidate: true })}
          />
        ))}
      </ButtonRow>
      <Button
        variant="danger"
        icon="close-circle-outline"
        label={t('progress.void')}
        onPress={handleVoid}
      />
    </Sheet>
  );
}
