import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import FormTextField from '@/components/FormTextField';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import { useUpdateProfile } from '@/hooks/useAccount';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDraft } from '@/hooks/useDraft';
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
  const savedContact = useCurrentUser().emergencyContact ?? '';
  const draft = useDraft<string>('emergencyContact');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createEmergencyContactSchema(t)),
    defaultValues: { emergencyContact: draft.initialValue ?? savedContact },
  });
  const enteredContact = useWatch({ control, name: 'emergencyContact' });
  const isDirty = enteredContact.trim() !== savedContact;
  const { allowLeave } = useDiscardGuard(isDirty, draft.clear);

  useEffect(() => {
    if (isDirty) draft.save(enteredContact);
    else void draft.clear();
  }, [draft, enteredContact, isDirty]);

  const handleSave = handleSubmit(async ({ emergencyContact }) => {
    try {
      await updateProfile({ emergencyContact: emergencyContact || null }, route.params?.itemId);
      await draft.clear();
    } catch (error) {
      return showError(error);
    }
    showToast(t('profile.emergencyContactSaved'));
    allowLeave();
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
        control={control}
        name="emergencyContact"
        label={t('profile.emergencyContactField')}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </Screen>
  );
}
