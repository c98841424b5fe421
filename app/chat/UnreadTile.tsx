import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import Card from '@/components/Card';
import IconCircle from '@/components/IconCircle';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useUnreadCount } from '@/hooks/useConversations';
import { useIsNarrow } from '@/hooks/useIsNarrow';

type Props = { style?: StyleProp<ViewStyle> };

export default function UnreadTile({ style }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  const isNarrow = useIsNarrow();

  return (
    <Card
      aria-label={t('chat.unreadCount', { count })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Chats' })}
      style={[styles.tile, style]}
    >
      {!isNarrow && <IconCircle icon={count > 0 ? 'chatbubbles' : 'chatbubbles-outline'} />}
      <View>
        <Text variant="title" tabular>
          {count}
        </Text>
        <Text variant="small" color="textSecondary">
          {t('chat.unread')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
