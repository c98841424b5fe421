import { useTranslation } from 'react-i18next';

import OtherUsersItemsBanner from '@/components/OtherUsersItemsBanner';
import Screen from '@/components/Screen';
import { useRefresh } from '@/hooks/useSync';

import Greeting from './Greeting';
import OutboxBanners from './OutboxBanners';

export default function DashboardScreen() {
  const { t } = useTranslation();
  const { refresh } = useRefresh();

  return (
    <Screen title={t('common.tabs.dashboard')} onRefresh={refresh}>
      <Greeting />
      <OutboxBanners />
      <OtherUsersItemsBanner />
    </Screen>
  );
}
