import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import { useRequestPasswordReset } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ScreenProps } from '@/types/routes';

import EmailField from './EmailField';
import { createResetSchema } from './schemas';

export default function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessage();
  const requestPasswordReset = useRequestPasswordReset();
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createResetSchema(t)),
    defaultValues: { email: route.params.email },
  });

  const handleSend = handleSubmit(async ({ email }) => {
    try {
      await requestPasswordReset(email);
      setRequestedEmail(email);
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  if (requestedEmail) {
    return (
      <Screen
        title={t('auth.forgotPassword')}
        footer={<Button grow label={t('auth.backToSignIn')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="mail-open-outline"
          tone="success"
          title={t('auth.resetSentTitle')}
          hint={t('auth.resetSentHint', { email: requestedEmail })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('auth.forgotPassword')}
      footer={
        <Button
          grow
          icon="paper-plane-outline"
          label={t('auth.sendLink')}
          busy={formState.isSubmitting}
          onPress={handleSend}
        />
      }
    >
      <Text color="textSecondary">{t('auth.resetIntro')}</Text>
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => handleSend()}
      />
      {!!formState.errors.root?.message && (
        <Banner tone="error" title={formState.errors.root.message} />
      )}
    </Screen>
  );
}
