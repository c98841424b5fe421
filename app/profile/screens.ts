import type { Screens } from '@/types/routes';
import type { AccountRoutes } from '@/types/routes/accounts';

export const accountScreens: Screens<AccountRoutes> = {};
