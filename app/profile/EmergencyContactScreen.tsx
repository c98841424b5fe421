import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import FormTextField from '@/components/FormTextField';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import { useUpdateProfile } from '@/hooks/useAccount';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/types/routes';

import { createEmergencyContactSchema } from './schemas';

export default function EmergencyContactScreen({
  navigation,
  route,
}: ScreenProps<'EmergencyContact'>) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const updateProfile = useUpdateProfile();
  const user = useCurrentUser();
  const { form, finishForm } = useDraftForm({
    draftKey: 'emergencyContact',
    schema: createEmergencyContactSchema(t),
    initialValues: { emergencyContact: user.emergencyContact ?? '' },
  });

  const handleSave = form.handleSubmit(async ({ emergencyContact }) => {
    try {
      await updateProfile({ emergencyContact: emergencyContact || null }, route.params?.itemId);
      await finishForm();
    } catch (error) {
      return showError(error);
    }
    showToast(t('profile.emergencyContactSaved'));
    navigation.goBack();
  });

  return (
    <Screen
      title={t('profile.emergencyContact')}
      footer={<Button grow icon="checkmark" label={t('common.save')} onPress={handleSave} />}
    >
      <Text color="textSecondary">{t('profile.emergencyContactIntro')}</Text>
      <FormTextField
        multiline
        control={form.control}
        name="emergencyContact"
        label={t('profile.emergencyContactField')}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </Screen>
  );
}
