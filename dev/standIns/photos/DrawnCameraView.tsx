import { Image } from 'expo-image';
import { useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraViewProps } from '@/types/adapters/photos';

import { drawLogPile } from './drawLogPile';

/** Shows a drawn scene instead of a viewfinder, so that the preview needs no webcam. */
export default function DrawnCameraView({ ref, onReady }: CameraViewProps) {
  const [sceneUri, setSceneUri] = useState(drawLogPile);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      setSceneUri(drawLogPile());
      return sceneUri;
    },
  }));

  return (
    <Image
      source={sceneUri}
      contentFit="contain"
      onLoad={onReady}
      style={StyleSheet.absoluteFill}
    />
  );
}
