import type { Screens } from '@/types/routes';
import type { ChatRoutes } from '@/types/routes/chat';

import ConversationScreen from './ConversationScreen';
import NewChatScreen from './NewChatScreen';

export const chatScreens: Screens<ChatRoutes> = {
  Conversation: ConversationScreen,
  NewChat: NewChatScreen,
};
