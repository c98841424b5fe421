import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import PasswordField from '@/components/PasswordField';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import { useChangePassword } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useSync';
import { useToast } from '@/hooks/useToast';
import { getErrorCode } from '@/services/errors';
import type { ErrorCode } from '@/types/models';
import type { ScreenProps } from '@/types/routes';

import { createPasswordChangeSchema } from './schemas';

const FIELDS_BY_ERROR_CODE: Partial<Record<ErrorCode, 'currentPassword' | 'newPassword'>> = {
  wrong_password: 'currentPassword',
  weak_password: 'newPassword',
  password_unchanged: 'newPassword',
};

export default function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { getErrorMessage } = useErrorMessage();
  const isOnline = useIsOnline();
  const changePassword = useChangePassword();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(createPasswordChangeSchema(t)),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  const handleSave = handleSubmit(async ({ currentPassword, newPassword }) => {
    try {
      await changePassword({ currentPassword, newPassword });
    } catch (error) {
      const field = FIELDS_BY_ERROR_CODE[getErrorCode(error)] ?? 'root';
      return setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
    showToast(t('profile.passwordChanged'));
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('profile.changePassword')}
      footer={
        <Button
          grow
          icon="checkmark"
          label={t('profile.changePassword')}
          busy={formState.isSubmitting}
          onPress={handleSave}
        />
      }
    >
      {formState.errors.root?.message ? (
        <Banner tone="error" title={formState.errors.root.message} />
      ) : (
        !isOnline && (
          <Banner
            tone="neutral"
            icon="cloud-offline-outline"
            title={t('profile.passwordNeedsSignal')}
          />
        )
      )}
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('profile.currentPassword')}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('profile.newPassword')}
        hint={t('errors.weak_password')}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <PasswordField
        control={control}
        name="repeatedPassword"
        label={t('profile.repeatPassword')}
        autoComplete="new-password"
        returnKeyType="done"
      />
      <Text variant="small" color="textSecondary">
        {t('profile.passwordSignsOutOthers')}
      </Text>
    </Screen>
  );
}
