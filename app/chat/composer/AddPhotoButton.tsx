import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CameraModal from '@/components/CameraModal';
import IconButton from '@/components/IconButton';
import { useOptionPicker } from '@/hooks/useOptionPicker';
import type { PhotoInput } from '@/hooks/usePhotos';

type Props = { photoInput: PhotoInput; maxCount: number };

export default function AddPhotoButton({ photoInput, maxCount }: Props) {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function handlePress() {
    const source = await pickOption({
      title: t('chat.addPhoto'),
      options: [
        { label: t('photos.camera'), value: 'camera' },
        { label: t('photos.library'), value: 'library' },
      ] as const,
    });
    if (source === 'camera') setIsCameraOpen(true);
    if (source === 'library') await photoInput.pickFromLibrary(maxCount);
  }

  return (
    <>
      <IconButton
        large
        round
        variant="secondary"
        icon="camera-outline"
        label={t('chat.addPhoto')}
        disabled={maxCount === 0}
        onPress={handlePress}
      />
      {isCameraOpen && (
        <CameraModal
          maxCount={maxCount}
          onCapture={photoInput.importImage}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}
