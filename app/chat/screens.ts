import type { Screens } from '@/types/routes';
import type { ChatRoutes } from '@/types/routes/chat';

export const chatScreens: Screens<ChatRoutes> = {};
