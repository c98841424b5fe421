import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import { useSyncStatus } from '@/hooks/useSync';

/** A refused item blocks its queue until the user acts, so the Dashboard asks for that. */
export default function OutboxBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refusedCount, noticeCount } = useSyncStatus();
  const handlePress = () => navigation.navigate('Sync');

  return (
    <>
      {refusedCount > 0 && (
        <Banner
          tone="error"
          title={t('dashboard.refused', { count: refusedCount })}
          message={t('dashboard.refusedHint')}
          onPress={handlePress}
        />
      )}
      {noticeCount > 0 && (
        <Banner
          tone="warning"
          title={t('dashboard.notices', { count: noticeCount })}
          onPress={handlePress}
        />
      )}
    </>
  );
}
