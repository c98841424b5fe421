import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconCircle from '@/components/IconCircle';
import ProgressBar from '@/components/ProgressBar';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/types/models';

import { useFileSizeText } from './useFileSizeText';

type Props = { document: Schemas['Document']; percent: number };

export default function DownloadProgress({ document, percent }: Props) {
  const { t } = useTranslation();
  const size = useFileSizeText(document.sizeBytes);

  return (
    <View style={styles.container}>
      <IconCircle icon="cloud-download-outline" size={64} />
      <Text variant="heading" align="center">
        {document.name}
      </Text>
      <ProgressBar percent={percent} label={t('documents.download')} style={styles.bar} />
      <Text tabular variant="small" color="textSecondary">
        {t('documents.downloadedSize', { percent, size })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  bar: { alignSelf: 'stretch' },
});
