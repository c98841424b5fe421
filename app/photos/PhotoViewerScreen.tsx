import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import IconButton from '@/components/IconButton';
import MediaMessage from '@/components/MediaMessage';
import MediaScreen from '@/components/MediaScreen';
import ZoomableImage from '@/components/ZoomableImage';
import { usePhotoUri } from '@/hooks/usePhotos';
import { useTheme } from '@/hooks/useTheme';
import type { Photo } from '@/types/photos';
import type { ScreenProps } from '@/types/routes';

type PageProps = { photo: Photo; orderId: string | null; label: string };

function PhotoPage({ photo, orderId, label }: PageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uri, hasFailed, retryLoad } = usePhotoUri(photo, orderId);

  if (uri) return <ZoomableImage uri={uri} label={label} />;
  if (!hasFailed) {
    return (
      <ActivityIndicator size="large" color={colors.onMedia} aria-label={t('common.loading')} />
    );
  }
  return (
    <MediaMessage
      icon="cloud-offline-outline"
      title={t('photos.notLoadedTitle')}
      hint={t('photos.notLoadedHint')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: retryLoad }}
    />
  );
}

export default function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { photos, orderId, initialIndex } = route.params;
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const title = t('photos.position', { number: index + 1, total: photos.length });

  const controls = (
    <>
      <IconButton
        large
        round
        variant="surface"
        icon="chevron-back"
        label={t('photos.previous')}
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <IconButton
        large
        round
        variant="surface"
        icon="chevron-forward"
        label={t('photos.next')}
        disabled={index === photos.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </>
  );

  return (
    <MediaScreen
      title={title}
      onClose={() => navigation.goBack()}
      controls={photos.length > 1 && controls}
    >
      {photo && <PhotoPage key={photo.id} photo={photo} orderId={orderId} label={title} />}
    </MediaScreen>
  );
}
