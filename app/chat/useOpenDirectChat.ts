import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { useDirectConversationId } from '@/hooks/useConversations';
import { useToast } from '@/hooks/useToast';
import { getErrorCode } from '@/services/errors';
import type { RootRoutes } from '@/types/routes';

/** Returns a function that opens the direct chat with a colleague, or shows why it cannot. */
export function useOpenDirectChat(
  action: 'navigate' | 'replace' = 'navigate',
): (colleagueId: string) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  const getConversationId = useDirectConversationId();
  const { showToast, showError } = useToast();

  return async (colleagueId) => {
    try {
      const params = { conversationId: await getConversationId(colleagueId) };
      // The user may have left the screen during the request.
      if (!navigation.isFocused()) return;
      if (action === 'replace') navigation.replace('Conversation', params);
      else navigation.navigate('Conversation', params);
    } catch (error) {
      if (getErrorCode(error) === 'no_connection') showToast(t('chat.needsSignal'), 'error');
      else showError(error);
    }
  };
}
