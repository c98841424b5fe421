import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Returns the URI of a temporary file. */
  capturePhoto(options: { isFlashEnabled: boolean }): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** Called when `capturePhoto` can be used. */
  onReady(): void;
  onError(): void;
}

export interface Camera {
  hasPermission(): boolean;
  /** Prompts only if the system still allows it. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** The viewfinder of the back camera. It fills its parent. */
  View: ComponentType<CameraViewProps>;
}

export interface PhotoAdapters {
  camera: Camera;
  /** Opens the system's photo picker. Returns temporary URIs, none if the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns the temporary URI of an upright JPEG of at most 1,600 px, without metadata. */
  compressPhoto(sourceUri: string): Promise<string>;
}
