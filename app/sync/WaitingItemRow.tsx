import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { ItemDescription, OutboxItem } from '@/types/outbox';

type Props = { item: OutboxItem; description: ItemDescription; onRetry: () => unknown };

/** The server may have stored an unconfirmed item, so it offers neither Edit nor Discard. */
export default function WaitingItemRow({
  item,
  description: { icon, title, detail },
  onRetry,
}: Props) {
  const { t } = useTranslation();
  const { getCodeMessage } = useErrorMessage();
  const isNarrow = useIsNarrow();
  const isUnconfirmed = item.state === 'unconfirmed';

  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      title={title}
      subtitle={detail}
      trailing={!isUnconfirmed && <Icon name="time-outline" size={20} color="textSecondary" />}
    >
      {isUnconfirmed && (
        <View style={styles.failure}>
          <Text variant="label" color="warning" style={styles.message}>
            {item.errorCode && getCodeMessage(item.errorCode)}
          </Text>
          <IconButton
            variant="secondary"
            icon="refresh"
            label={t('sync.retryItem', { title })}
            onPress={onRetry}
          />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  message: { flex: 1 },
});
