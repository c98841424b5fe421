import { VisionCamera } from 'react-native-vision-camera';

import type { PhotoAdapters } from '@/types/adapters/photos';

import CameraView from './CameraView';
import { compressPhoto } from './compressPhoto';
import { pickPhotos } from './pickPhotos';

const hasPermission = () => VisionCamera.cameraPermissionStatus === 'authorized';

export const photoAdapters: PhotoAdapters = {
  camera: {
    View: CameraView,
    hasPermission,
    requestPermission: async () => hasPermission() || VisionCamera.requestCameraPermission(),
  },
  pickPhotos,
  compressPhoto,
};
