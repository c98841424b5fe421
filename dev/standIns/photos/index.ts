import { compressPhoto } from '@/native/photos/compressPhoto';
import { pickPhotos } from '@/native/photos/pickPhotos';
import type { PhotoAdapters } from '@/types/adapters/photos';

import DrawnCameraView from './DrawnCameraView';

// Expo's picker and image manipulator also run in a browser, so only the camera needs a stand-in.
export const photoStandIns: PhotoAdapters = {
  camera: { View: DrawnCameraView, hasPermission: () => true, requestPermission: async () => true },
  pickPhotos,
  compressPhoto,
};
