import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { useIsForeground } from '@/native/core/useIsForeground';
import type { CameraViewProps } from '@/types/adapters/photos';

export default function CameraView({ ref, onReady, onError }: CameraViewProps) {
  const isForeground = useIsForeground();
  const device = useCameraDevice('back');
  // Photos are compressed to 1,600 px, so a larger capture would only cost time and memory.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto({ isFlashEnabled }) {
      // Requesting the flash from a device without one throws.
      const flashMode = isFlashEnabled && device?.hasFlash ? 'on' : 'off';
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return `file://${filePath}`;
    },
  }));

  if (!device) return null;
  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isForeground}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
