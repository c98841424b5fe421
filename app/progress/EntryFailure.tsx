import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import Text from '@/components/Text';
import { PROGRESS_ITEM_KINDS, type ProgressItem } from '@/domain/pendingProgress';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOutbox, useUnsentItems } from '@/hooks/useOutbox';

type Props = { entryId: string };

function getEntryId({ kind, payload }: ProgressItem): string {
  return kind === 'progress.create' ? payload.entry.id : payload.entryId;
}

/** Why the entry was not sent, and what the user can do about it. */
export default function EntryFailure({ entryId }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { retry } = useOutbox();
  const { getCodeMessage } = useErrorMessage();
  const item = useUnsentItems(PROGRESS_ITEM_KINDS).find((other) => getEntryId(other) === entryId);
  if (!item?.errorCode) return null;

  return (
    <>
      <Text variant="label" color="error">
        {getCodeMessage(item.errorCode)}
      </Text>
      <ButtonRow>
        <Button
          grow
          compact
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retry(item.id)}
        />
        {item.state === 'refused' && (
          <Button
            grow
            compact
            variant="secondary"
            label={t('progress.resolve')}
            onPress={() => navigation.navigate('Sync')}
          />
        )}
      </ButtonRow>
    </>
  );
}
