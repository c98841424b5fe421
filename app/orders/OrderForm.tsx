import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import MeetingPointField from '@/app/maps/MeetingPointField';
import Button from '@/components/Button';
import DateField from '@/components/DateField';
import FormTextField from '@/components/FormTextField';
import Screen from '@/components/Screen';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useToast } from '@/hooks/useToast';
import type { OrderFields } from '@/types/orders';

import CrewField from './CrewField';
import { createOrderFormSchema, toOrderFormValues } from './orderFormSchema';
import QuantityFields from './QuantityFields';
import SpeciesSuggestions from './SpeciesSuggestions';

type Props = {
  title: string;
  draftKey: string;
  initialFields: OrderFields;
  createdBy: string | null;
  /** If it rejects, the error is shown and the form stays open. */
  onSave: (fields: OrderFields, newOrderId: string) => Promise<void>;
  onSaved: (newOrderId: string) => void;
};

export default function OrderForm(props: Props) {
  const { title, draftKey, initialFields, createdBy, onSave, onSaved } = props;
  const { t, i18n } = useTranslation();
  const { showError } = useToast();
  const { form, values, recordId, finishForm } = useDraftForm({
    draftKey,
    schema: createOrderFormSchema(t),
    initialValues: toOrderFormValues(initialFields, i18n.language),
  });
  const { control } = form;

  async function saveOrder(fields: OrderFields) {
    try {
      await onSave(fields, recordId);
    } catch (error) {
      return showError(error);
    }
    await finishForm();
    onSaved(recordId);
  }

  const handleSave = form.handleSubmit(saveOrder);

  return (
    <Screen
      title={title}
      footer={<Button grow icon="checkmark" label={t('orders.saveOrder')} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('orders.fields.title')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('client')}
      />
      <FormTextField
        control={control}
        name="client"
        label={t('orders.fields.client')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('locationName')}
      />
      <FormTextField
        control={control}
        name="locationName"
        label={t('orders.fields.locationName')}
        placeholder={t('orders.optional')}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field, fieldState }) => (
          <DateField
            label={t('orders.fields.dueDate')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="assigneeIds"
        render={({ field }) => (
          <CrewField
            value={field.value}
            onChange={field.onChange}
            initialIds={initialFields.assigneeIds}
            createdBy={createdBy}
          />
        )}
      />
      <FormTextField
        control={control}
        name="species"
        label={t('orders.fields.species')}
        placeholder={t('orders.optional')}
      />
      <SpeciesSuggestions
        input={values.species}
        onSelect={(species) => form.setValue('species', species, { shouldValidate: true })}
      />
      <QuantityFields
        control={control}
        volume={{ name: 'plannedVolumeM3', label: t('orders.fields.plannedVolumeM3') }}
        area={{ name: 'plannedAreaHa', label: t('orders.fields.plannedAreaHa') }}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('orders.fields.description')}
        placeholder={t('orders.optional')}
      />
      <Controller
        control={control}
        name="meetingPoint"
        render={({ field }) => <MeetingPointField value={field.value} onChange={field.onChange} />}
      />
    </Screen>
  );
}
