import { useEffect, useImperativeHandle } from 'react';

import type { CameraViewProps, PhotoAdapters } from '@/types/adapters/photos';

function TestCameraView({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => 'file:///cache/capture.jpg' }));
  useEffect(onReady, [onReady]);
  return null;
}

export function createPhotoTestAdapters() {
  return {
    camera: {
      View: TestCameraView,
      hasPermission: jest.fn(() => true),
      requestPermission: jest.fn(async () => true),
    },
    pickPhotos: jest.fn(async (_maxCount: number) => ['file:///cache/picked.jpg']),
    compressPhoto: jest.fn(async (sourceUri: string) => `${sourceUri}.compressed`),
  } satisfies PhotoAdapters;
}
