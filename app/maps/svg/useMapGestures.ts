import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { panCamera, unprojectFromViewport, zoomCamera } from '@/domain/mapProjection';
import type { MapViewProps } from '@/types/adapters/maps';
import type { MapCamera } from '@/types/geometry';

/** Returns the gestures and the camera to draw, which follows the fingers until they are lifted. */
export function useMapGestures({ camera, size, onCameraChange, onPress }: MapViewProps) {
  const [movingCamera, setMovingCamera] = useState<MapCamera | null>(null);

  function moveCamera(update: (current: MapCamera) => MapCamera): void {
    setMovingCamera((current) => update(current ?? camera));
  }

  function handleGestureEnd(): void {
    if (movingCamera) onCameraChange(movingCamera);
    setMovingCamera(null);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) => moveCamera((current) => panCamera(current, { x, y })))
    .onEnd(handleGestureEnd);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      moveCamera((current) => zoomCamera(current, Math.log2(scaleChange))),
    )
    .onEnd(handleGestureEnd);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('map-tap')
    .onStart((point) => onPress(unprojectFromViewport(point, camera, size)));

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    camera: movingCamera ?? camera,
  };
}
