import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';

export default function MissingEntry() {
  const { t } = useTranslation();

  return (
    <Screen title={t('time.form.editTitle')}>
      <EmptyState
        icon="time-outline"
        title={t('time.form.missingTitle')}
        hint={t('time.form.missingHint')}
      />
    </Screen>
  );
}
