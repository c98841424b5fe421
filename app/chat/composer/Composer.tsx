import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import { useInputStyles } from '@/components/useInputStyles';
import { MAX_DRAFT_PHOTO_COUNT, MAX_MESSAGE_LENGTH } from '@/constants/chat';
import { spacing, touchTarget, typography } from '@/constants/theme';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { usePhotoInput } from '@/hooks/usePhotos';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import type { Conversation } from '@/types/chat';

import AddPhotoButton from './AddPhotoButton';
import DraftPhotos from './DraftPhotos';

type Props = { conversation: Conversation; onSent: () => void };

/** The character count appears from this length on. */
const COUNTER_MIN_LENGTH = MAX_MESSAGE_LENGTH - 200;

export default function Composer({ conversation, onSent }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { showError } = useToast();
  const draft = useMessageDraft(conversation);
  const photoInput = usePhotoInput(draft.addPhoto);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <>
      <DraftPhotos
        photos={draft.photos}
        orderId={conversation.orderId}
        isImporting={photoInput.isImporting}
        onRemove={draft.removePhoto}
      />
      {draft.textLength >= COUNTER_MIN_LENGTH && (
        <Text
          role={draft.isTooLong ? 'alert' : undefined}
          variant="captionStrong"
          color={draft.isTooLong ? 'error' : 'textSecondary'}
          align="center"
        >
          {t(draft.isTooLong ? 'chat.tooLong' : 'chat.length', {
            length: draft.textLength,
            max: MAX_MESSAGE_LENGTH,
          })}
        </Text>
      )}
      <View style={styles.row}>
        <AddPhotoButton
          photoInput={photoInput}
          maxCount={MAX_DRAFT_PHOTO_COUNT - draft.photos.length}
        />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={1.6}
          value={draft.text}
          onChangeText={draft.setText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isFocused && inputStyles.focused,
            draft.isTooLong && inputStyles.invalid,
          ]}
        />
        <IconButton
          large
          round
          variant="primary"
          icon="send"
          label={t('chat.send')}
          disabled={!draft.canSend || photoInput.isImporting}
          onPress={() => draft.sendMessages().then(onSent, showError)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.primary,
    // About five lines; a longer text scrolls.
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    // iOS ignores paddingVertical in a multiline field.
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: spacing.xl,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
