import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/IconButton';
import { spacing } from '@/constants/theme';
import { useUnreadCount } from '@/hooks/useConversations';

import UnreadBadge from './UnreadBadge';

type Props = { orderId: string };

export default function OrderChatButton({ orderId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount(orderId);
  const label = t('chat.orderChat');

  return (
    <View>
      <IconButton
        large
        variant="secondary"
        icon="chatbubble-outline"
        label={count > 0 ? t('common.tabs.unread', { label, count }) : label}
        onPress={() => navigation.navigate('Conversation', { conversationId: orderId })}
      />
      <UnreadBadge count={count} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.sm, right: -spacing.sm },
});
