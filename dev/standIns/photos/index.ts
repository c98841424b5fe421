import { compressPhoto } from '@/native/photos/compressPhoto';
import { pickPhotos } from '@/native/photos/pickPhotos';
import type { PhotoAdapters } from '@/types/adapters/photos';

import DrawnCameraView from './DrawnCameraView';

/** Setting this localStorage key shows the app without the camera permission. */
const hasPermission = () => localStorage.getItem('isCameraDenied') === null;

// Expo's picker and image manipulator also run in a browser, so only the camera needs a stand-in.
export const photoStandIns: PhotoAdapters = {
  camera: { View: DrawnCameraView, hasPermission, requestPermission: async () => hasPermission() },
  pickPhotos,
  compressPhoto,
};
