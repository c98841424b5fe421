import type { ComponentType, Ref } from 'react';

import type { BoundaryPart, Coordinates, MapCamera, Size } from '@/types/geometry';
import type { Schemas } from '@/types/models';
import type { PdfCommand, PdfEvent } from '@/types/pdfViewer';

export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** Epoch milliseconds. */
  timestamp: number;
}

/** `unavailable` means that the app has permission, but location is turned off on the phone. */
export type LocationAccess = 'granted' | 'denied' | 'unavailable';

export interface LocationProvider {
  /** Shows the system's prompt if the user has not decided yet. */
  requestPermission(): Promise<void>;
  getAccess(): Promise<LocationAccess>;
  /** Reports the last known fix, however old, then each new one. Returns the stop function. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<() => void>;
}

/** The detailed tiles in the file store, at `{directory}/{z}/{x}/{y}`. */
export interface SavedTiles {
  directory: string;
  /** Has the path of every saved tile. */
  paths: ReadonlySet<string>;
  /** Changes when tiles inside the viewport have been added. */
  revision: number;
}

export interface MapFeatures {
  boundaryParts?: BoundaryPart[];
  meetingPoint?: Coordinates | null;
  rescuePoints?: Schemas['RescuePoint'][];
  fix?: LocationFix | null;
}

export interface MapViewProps extends MapFeatures {
  camera: MapCamera;
  size: Size;
  savedTiles: SavedTiles | null;
  /** Called when a drag or pinch has ended. */
  onCameraChange(camera: MapCamera): void;
  onPress(coordinates: Coordinates): void;
}

export interface PdfViewProps {
  uri: string;
  ref: Ref<{ runCommand(command: PdfCommand): void }>;
  onEvent(event: PdfEvent): void;
}

export interface Sharing {
  /** Offers the file to other apps under `name`. */
  shareFile(uri: string, options: { name: string; mimeType: string }): Promise<void>;
}

export interface MapAdapters {
  location: LocationProvider;
  MapView: ComponentType<MapViewProps>;
  /** Where an image view finds the bundled overview tiles, without a trailing slash. */
  overviewTilesUri: string;
  PdfView: ComponentType<PdfViewProps>;
  sharing: Sharing;
}
