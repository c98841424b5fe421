import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import { useOtherUsersItemCount, useSession } from '@/hooks/useSession';

/** Shows only the count of the unsent items that signed-out users left on this phone. */
export default function OtherUsersItemsBanner() {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  const count = useOtherUsersItemCount();

  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={t(isSignedIn ? 'sync.otherUsers' : 'sync.signedOutUsers', { count })}
      message={t('sync.otherUsersHint')}
    />
  );
}
