import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSync';
import { useRunningTimer } from '@/hooks/useTimeEntries';
import { useToast } from '@/hooks/useToast';

export default function SignOutButton() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const { signOut } = useSession();
  const { unsentCount } = useSyncStatus();
  const runningTimer = useRunningTimer();

  async function handleSignOut() {
    const isConfirmed = await confirm({
      title: t('profile.signOutTitle'),
      details: [
        ...(unsentCount > 0 ? [t('profile.signOutUnsent', { count: unsentCount })] : []),
        ...(runningTimer ? [t('profile.signOutTimer')] : []),
        t('profile.signOutNeedsSignal'),
      ],
      confirmLabel: t('profile.signOut'),
      destructive: true,
    });
    if (isConfirmed) await signOut().catch(showError);
  }

  return (
    <Button
      variant="danger"
      icon="log-out-outline"
      label={t('profile.signOut')}
      onPress={handleSignOut}
    />
  );
}
