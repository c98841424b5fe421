import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListCard from '@/components/ListCard';
import ListRow from '@/components/ListRow';
import Logo from '@/components/Logo';
import Screen from '@/components/Screen';
import SectionTitle from '@/components/SectionTitle';
import { useUpdateProfile } from '@/hooks/useAccount';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOptionPicker } from '@/hooks/useOptionPicker';
import { useServices } from '@/hooks/useServices';
import { useRefresh } from '@/hooks/useSync';
import { useToast } from '@/hooks/useToast';

import OfficeDataCard from './OfficeDataCard';
import SignOutButton from './SignOutButton';

const LANGUAGES = ['de', 'en'] as const;

export default function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const pickOption = useOptionPicker();
  const { showError } = useToast();
  const { refresh } = useRefresh();
  const { appVersion } = useServices().device;

  async function handleLanguagePress() {
    const language = await pickOption({
      title: t('profile.language'),
      options: LANGUAGES.map((value) => ({ value, label: t(`profile.languages.${value}`) })),
    });
    if (language && language !== user.language) await updateProfile({ language }).catch(showError);
  }

  return (
    <Screen title={t('common.tabs.profile')} onRefresh={refresh}>
      <OfficeDataCard user={user} />
      <SectionTitle title={t('profile.settings')} />
      <ListCard>
        <ListRow
          icon="medkit-outline"
          title={t('profile.emergencyContact')}
          subtitle={user.emergencyContact ?? t('profile.notSet')}
          onPress={() => navigation.navigate('EmergencyContact')}
        />
        <ListRow
          icon="language-outline"
          title={t('profile.language')}
          subtitle={t(`profile.languages.${user.language}`)}
          onPress={handleLanguagePress}
        />
        <ListRow
          icon="key-outline"
          title={t('profile.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
      <SectionTitle title={t('profile.app')} />
      <ListCard>
        <ListRow
          icon="pulse-outline"
          title={t('profile.diagnostics.title')}
          subtitle={t('profile.diagnostics.subtitle')}
          onPress={() => navigation.navigate('Diagnostics')}
        />
        <ListRow
          leading={<Logo size={40} />}
          title="Waldtakt"
          subtitle={t('profile.version', { version: appVersion })}
        />
      </ListCard>
      <SignOutButton />
    </Screen>
  );
}
