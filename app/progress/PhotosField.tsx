import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import CameraModal from '@/components/CameraModal';
import Field from '@/components/Field';
import { MAX_PROGRESS_PHOTO_COUNT } from '@/constants/orders';
import { spacing } from '@/constants/theme';
import { useConfirm } from '@/hooks/useConfirm';
import type { PhotoInput } from '@/hooks/usePhotos';
import type { LocalPhoto } from '@/types/photos';

import PhotoGrid from './PhotoGrid';

type Props = {
  photos: LocalPhoto[];
  orderId: string;
  photoInput: PhotoInput;
  onRemove: (photo: LocalPhoto) => void;
};

export default function PhotosField({ photos, orderId, photoInput, onRemove }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const remainingCount = MAX_PROGRESS_PHOTO_COUNT - photos.length;

  // A camera photo exists nowhere else, and a gloved tap on a thumbnail easily hits its button.
  async function handleRemove(photo: LocalPhoto) {
    const isConfirmed = await confirm({
      title: t('photos.removeTitle'),
      confirmLabel: t('photos.confirmRemove'),
      destructive: true,
    });
    if (isConfirmed) onRemove(photo);
  }

  return (
    <Field label={t('progress.photos', { number: photos.length, max: MAX_PROGRESS_PHOTO_COUNT })}>
      {photos.length > 0 && <PhotoGrid photos={photos} orderId={orderId} onRemove={handleRemove} />}
      {remainingCount > 0 && (
        <ButtonRow style={photos.length > 0 && styles.buttonsBelowGrid}>
          <Button
            grow
            variant="secondary"
            icon="camera-outline"
            label={t('photos.camera')}
            disabled={photoInput.isImporting}
            onPress={() => setIsCameraOpen(true)}
          />
          <Button
            grow
            variant="secondary"
            icon="images-outline"
            label={t('photos.library')}
            onPress={() => photoInput.pickFromLibrary(remainingCount)}
          />
        </ButtonRow>
      )}
      {isCameraOpen && (
        <CameraModal
          maxCount={remainingCount}
          onCapture={photoInput.importImage}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ buttonsBelowGrid: { marginTop: spacing.xs } });
