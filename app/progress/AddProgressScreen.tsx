import { useTranslation } from 'react-i18next';

import QuantityFields from '@/app/orders/QuantityFields';
import { useShowSavedOrder } from '@/app/orders/useShowSavedOrder';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import Chip from '@/components/Chip';
import FormTextField from '@/components/FormTextField';
import Screen from '@/components/Screen';
import { useLocation } from '@/hooks/useLocation';
import { useOrder } from '@/hooks/useOrders';
import { usePhotoInput } from '@/hooks/usePhotos';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/types/routes';

import LocationPanel from './LocationPanel';
import PhotosField from './PhotosField';
import TotalPreview from './TotalPreview';
import { useProgressForm } from './useProgressForm';

export default function AddProgressScreen({ navigation, route }: ScreenProps<'AddProgress'>) {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const showSavedOrder = useShowSavedOrder();
  const { showError } = useToast();
  // The order can leave the list while the form is open. The server still accepts the entry.
  const { order } = useOrder(orderId);
  const { form, values, isNewEntry, addPhoto, removePhoto, saveEntry } = useProgressForm(
    route.params,
  );
  const photoInput = usePhotoInput(addPhoto);
  const { status, fix } = useLocation({ enabled: isNewEntry && values.isLocationEnabled });

  function handlePreset(preset: string) {
    const note = values.note.trim() === '' ? preset : `${values.note.trimEnd()} ${preset}`;
    form.setValue('note', `${note}. `, { shouldValidate: true });
  }

  const handleSave = form.handleSubmit(async (input) => {
    try {
      await saveEntry(input, fix && { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM });
    } catch (error) {
      return showError(error);
    }
    if (isNewEntry) showSavedOrder(orderId, 'progress');
    else navigation.goBack();
  });

  return (
    <Screen
      title={t(isNewEntry ? 'progress.add' : 'progress.edit')}
      footer={
        <Button
          grow
          icon="checkmark"
          label={t('progress.save')}
          busy={photoInput.isImporting}
          onPress={handleSave}
        />
      }
    >
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t('progress.note')}
        placeholder={t('progress.notePlaceholder')}
      />
      <ButtonRow>
        {Object.values(t('progress.notePresets', { returnObjects: true })).map((preset) => (
          <Chip key={preset} label={preset} onPress={() => handlePreset(preset)} />
        ))}
      </ButtonRow>
      <QuantityFields
        control={form.control}
        volume={{ name: 'volumeM3', label: t('progress.volume') }}
        area={{ name: 'areaHa', label: t('progress.area') }}
      />
      {order && isNewEntry && (
        <TotalPreview order={order} volumeInput={values.volumeM3} areaInput={values.areaHa} />
      )}
      <PhotosField
        photos={values.photos}
        orderId={orderId}
        photoInput={photoInput}
        onRemove={removePhoto}
      />
      {isNewEntry && (
        <LocationPanel
          status={status}
          fix={fix}
          onEnabledChange={(isEnabled) => form.setValue('isLocationEnabled', isEnabled)}
        />
      )}
    </Screen>
  );
}
