import { useTranslation } from 'react-i18next';

import Pill from '@/components/Pill';
import type { UnsentState } from '@/types/orders';

type Props = UnsentState;

export default function SyncStatePill({ syncState }: Props) {
  const { t } = useTranslation();
  if (!syncState) return null;
  if (syncState === 'failed')
    return <Pill label={t('common.failed')} icon="refresh" tone="error" />;
  return <Pill label={t('common.pending')} icon="time-outline" tone="warning" />;
}
