import type { Screens } from '@/types/routes';
import type { TimeRoutes } from '@/types/routes/time';

export const timeScreens: Screens<TimeRoutes> = {};
