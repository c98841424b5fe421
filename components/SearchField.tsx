import { useTranslation } from 'react-i18next';

import IconButton from '@/components/IconButton';
import TextField from '@/components/TextField';

type Props = { label: string; value: string; onChangeText: (text: string) => void };

/** The placeholder is the only label, and it cannot wrap. */
const MAX_FONT_SCALE = 1.5;

export default function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();

  return (
    <TextField
      labelHidden
      label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label={t('orders.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
