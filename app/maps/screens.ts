import DocumentScreen from '@/app/documents/DocumentScreen';
import type { Screens } from '@/types/routes';
import type { MapRoutes } from '@/types/routes/maps';

export const mapScreens: Screens<MapRoutes> = { Document: DocumentScreen };
