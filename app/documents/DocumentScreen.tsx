import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';
import ZoomableImage from '@/components/ZoomableImage';
import { getDocumentKind, isOnlineOnly } from '@/domain/documents';
import { useOpenDocument } from '@/hooks/useDocumentFile';
import { useIsOnline } from '@/hooks/useSync';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/types/routes';

import DownloadProgress from './DownloadProgress';
import PdfReader from './PdfReader';

type Props = ScreenProps<'Document'>;

export default function DocumentScreen({ route }: Props) {
  const { document } = route.params;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const { uri, isSaved, hasFailed, percent, retryDownload, shareDocument } =
    useOpenDocument(document);

  function handleShare(): Promise<void> {
    return shareDocument().catch(() => showToast(t('documents.shareFailed'), 'error'));
  }

  function renderFile(fileUri: string) {
    switch (getDocumentKind(document)) {
      case 'pdf':
        return <PdfReader uri={fileUri} onShare={handleShare} />;
      case 'image':
        return <ZoomableImage uri={fileUri} label={document.name} />;
      case 'other':
        return (
          <EmptyState
            icon="document-attach-outline"
            title={document.name}
            hint={t('documents.openElsewhereHint')}
            action={{
              label: t('documents.openElsewhere'),
              icon: 'share-outline',
              onPress: handleShare,
            }}
          />
        );
    }
  }

  function renderMissingFile() {
    const isWaiting = !isSaved && percent === null;
    if (isWaiting && !isOnline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('common.notLoadedTitle')}
          hint={t(isOnlineOnly(document) ? 'documents.onlineOnlyHint' : 'documents.notSavedHint')}
        />
      );
    }
    if (isWaiting && hasFailed) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('documents.status.failed')}
          hint={t('documents.failedHint')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: retryDownload }}
        />
      );
    }
    return isSaved ? null : <DownloadProgress document={document} percent={percent ?? 0} />;
  }

  return (
    <Screen title={document.name} scroll={!uri}>
      {uri ? renderFile(uri) : renderMissingFile()}
    </Screen>
  );
}
