import type { Screens } from '@/types/routes';
import type { OrderRoutes } from '@/types/routes/orders';

export const orderScreens: Screens<OrderRoutes> = {};
