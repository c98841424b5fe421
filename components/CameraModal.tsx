import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';

import Banner from '@/components/Banner';
import IconButton from '@/components/IconButton';
import MediaMessage from '@/components/MediaMessage';
import MediaScreen from '@/components/MediaScreen';
import ShutterButton from '@/components/ShutterButton';
import { spacing } from '@/constants/theme';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import type { CameraHandle } from '@/types/adapters/photos';

type Props = {
  /** The camera closes after this many photos. Read once, when it opens. */
  maxCount: number;
  /** Receives the URI of a temporary file. If it rejects, the error is shown. */
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
};

/** The full-screen camera. Mounting it asks for the camera permission. */
export default function CameraModal({ maxCount, onCapture, onClose }: Props) {
  const { t } = useTranslation();
  const { camera, haptics, linking } = useServices();
  const { getErrorMessage } = useErrorMessage();
  const isGranted = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const [initialMaxCount] = useState(maxCount);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isFlashEnabled, setIsFlashEnabled] = useState(false);
  const [capturedCount, setCapturedCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const hasViewfinder = isGranted === true && cameraState !== 'failed';

  async function handleCapture() {
    if (!cameraRef.current) return;
    setErrorMessage(null);
    haptics.playImpact();
    try {
      await onCapture(await cameraRef.current.capturePhoto({ isFlashEnabled }));
    } catch (error) {
      return setErrorMessage(getErrorMessage(error));
    }
    setCapturedCount(capturedCount + 1);
    if (capturedCount + 1 >= initialMaxCount) onClose();
  }

  const controls = (
    <>
      <IconButton
        large
        round
        variant="media"
        icon={isFlashEnabled ? 'flash' : 'flash-off-outline'}
        label={t(isFlashEnabled ? 'photos.disableFlash' : 'photos.enableFlash')}
        onPress={() => setIsFlashEnabled(!isFlashEnabled)}
      />
      <ShutterButton disabled={cameraState !== 'ready'} onPress={handleCapture} />
      <IconButton
        large
        round
        variant={capturedCount > 0 ? 'primary' : 'media'}
        icon="checkmark"
        label={t('common.done')}
        disabled={capturedCount === 0}
        onPress={onClose}
      />
    </>
  );

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <MediaScreen
        title={
          capturedCount > 0
            ? t('photos.capturedCount', { count: capturedCount })
            : t('photos.camera')
        }
        onClose={onClose}
        controls={hasViewfinder && controls}
      >
        {hasViewfinder && (
          <camera.View
            ref={cameraRef}
            onReady={() => setCameraState('ready')}
            onError={() => setCameraState('failed')}
          />
        )}
        {isGranted === false && (
          <MediaMessage
            icon="camera-outline"
            title={t('photos.deniedTitle')}
            hint={t('photos.deniedHint')}
            action={{ label: t('common.openSettings'), onPress: () => linking.openSettings() }}
          />
        )}
        {cameraState === 'failed' && (
          <MediaMessage
            icon="alert-circle-outline"
            title={t('photos.cameraErrorTitle')}
            hint={t('photos.cameraErrorHint')}
            action={{ label: t('common.retry'), onPress: () => setCameraState('starting') }}
          />
        )}
        {/* A toast would be hidden behind the modal. */}
        {errorMessage && <Banner tone="error" title={errorMessage} style={styles.error} />}
      </MediaScreen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  error: { position: 'absolute', top: spacing.lg, left: spacing.lg, right: spacing.lg },
});
