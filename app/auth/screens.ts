import type { Screens } from '@/types/routes';
import type { AuthRoutes } from '@/types/routes/accounts';

export const authScreens: Screens<AuthRoutes> = {};
