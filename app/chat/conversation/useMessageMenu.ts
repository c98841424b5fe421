import { useTranslation } from 'react-i18next';

import { useOptionPicker } from '@/hooks/useOptionPicker';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

/** Returns a function that shows who has read a message, and offers to copy its text. */
export function useMessageMenu(): (text: string, readerNames: string[]) => Promise<void> {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const pickOption = useOptionPicker();
  const { showToast, showError } = useToast();

  return async (text, readerNames) => {
    const names = readerNames.join(', ');
    const shouldCopy = await pickOption({
      title: names ? t('chat.readByNames', { names }) : undefined,
      options: [{ label: t('chat.copyText'), value: true }],
    });
    if (shouldCopy)
      await clipboard.setText(text).then(() => showToast(t('chat.copied')), showError);
  };
}
