import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormTextField, { type FormTextFieldProps } from '@/components/FormTextField';

export default function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
