import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import ListRow from '@/components/ListRow';
import Pill from '@/components/Pill';
import ProgressBar from '@/components/ProgressBar';
import { spacing, type Tone } from '@/constants/theme';
import { getLocalDate } from '@/domain/calendar';
import { canPrefetch, getDocumentKind, isOnlineOnly, type DocumentKind } from '@/domain/documents';
import { useDocumentDownload } from '@/hooks/useDocumentFile';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsOnline } from '@/hooks/useSync';
import type { Schemas } from '@/types/models';

import { useFileSizeText } from './useFileSizeText';

type Props = { document: Schemas['Document']; isOrderDone: boolean; onPress: () => void };

const KIND_ICONS: Record<DocumentKind, IconName> = {
  pdf: 'document-text-outline',
  image: 'image-outline',
  other: 'document-attach-outline',
};

const STATUS_PILLS = {
  saved: { icon: 'checkmark-circle-outline', tone: 'success' },
  downloading: { icon: 'cloud-download-outline', tone: 'primary' },
  waitingForWifi: { icon: 'wifi-outline', tone: 'warning' },
  notSaved: { icon: 'cloud-download-outline', tone: 'warning' },
  failed: { icon: 'refresh', tone: 'error' },
  onlineOnly: { icon: 'cloud-outline', tone: 'neutral' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export default function DocumentRow({ document, isOrderDone, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDay, timeZone } = useFormat();
  const isOnline = useIsOnline();
  // A long file name then needs the width of the icon and the chevron.
  const isNarrow = useIsNarrow();
  const sizeText = useFileSizeText(document.sizeBytes);
  const { isSaved, hasFailed, percent } = useDocumentDownload(document);

  function getStatus(): keyof typeof STATUS_PILLS {
    if (percent !== null) return 'downloading';
    if (isOnlineOnly(document)) return 'onlineOnly';
    if (isSaved) return 'saved';
    if (!isOnline) return 'notSaved';
    if (hasFailed) return 'failed';
    return isOrderDone || canPrefetch(document, false) ? 'notSaved' : 'waitingForWifi';
  }

  const status = getStatus();

  return (
    <ListRow
      icon={isNarrow ? undefined : KIND_ICONS[getDocumentKind(document)]}
      trailing={isNarrow ? false : undefined}
      title={document.name}
      subtitle={`${sizeText} · ${formatDay(getLocalDate(document.uploadedAt, timeZone), 'short')}`}
      onPress={onPress}
    >
      <Pill
        {...STATUS_PILLS[status]}
        label={t(`documents.status.${status}`, { percent })}
        style={styles.detail}
      />
      {percent !== null && (
        <ProgressBar percent={percent} label={t('documents.download')} style={styles.detail} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ detail: { marginTop: spacing.xs } });
