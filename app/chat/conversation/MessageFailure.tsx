import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useConfirm } from '@/hooks/useConfirm';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOutbox } from '@/hooks/useOutbox';
import { useToast } from '@/hooks/useToast';
import type { OutboxItem } from '@/types/outbox';

type Props = { item: OutboxItem<'chat.send'> };

/** Why a message was not sent, and what the user can do about it. */
export default function MessageFailure({ item: { id, state, errorCode } }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { retry, discard } = useOutbox();
  const { showError } = useToast();
  const { getCodeMessage } = useErrorMessage();

  async function handleDiscard() {
    const isConfirmed = await confirm({
      title: t('chat.discardTitle'),
      message: t('chat.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) await discard(id).catch(showError);
  }

  return (
    <View style={styles.container}>
      {errorCode && (
        <Text role="alert" variant="captionStrong" color="error" align="right">
          {getCodeMessage(errorCode)}
        </Text>
      )}
      <ButtonRow style={styles.buttons}>
        {state === 'refused' && (
          <IconButton
            variant="secondary"
            icon="trash-outline"
            label={t('common.discard')}
            onPress={handleDiscard}
          />
        )}
        <Button
          compact
          variant="danger"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retry(id).catch(showError)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    gap: spacing.xs,
    maxWidth: '86%',
    paddingTop: spacing.xs,
  },
  buttons: { justifyContent: 'flex-end', maxWidth: '100%' },
});
