import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ItemDescribers } from '@/types/outbox';
import type { ProfilePayloads } from '@/types/outbox/profile';

export function useProfileItemDescribers(): ItemDescribers<keyof ProfilePayloads> {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    'profile.update': ({ id, payload: { language, emergencyContact } }) =>
      language
        ? {
            icon: 'language-outline',
            title: t('profile.language'),
            detail: t(`profile.languages.${language}`),
          }
        : {
            icon: 'medkit-outline',
            title: t('profile.emergencyContact'),
            detail: emergencyContact ?? t('profile.notSet'),
            onEdit: () => navigation.navigate('EmergencyContact', { itemId: id }),
          },
  };
}
