import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import { radius, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { createStyles, useTheme } from '@/hooks/useTheme';
import type { PdfCommand, PdfEvent } from '@/types/pdfViewer';

type Props = { uri: string; onShare: () => Promise<void> };

const ZOOM_FACTOR = 1.5;

export default function PdfReader({ uri, onShare }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { PdfView } = useServices();
  const viewRef = useRef<{ runCommand(command: PdfCommand): void }>(null);
  const [lastEvent, setLastEvent] = useState<PdfEvent | null>(null);

  if (lastEvent?.type === 'error') {
    return (
      <EmptyState
        icon={lastEvent.reason === 'password' ? 'lock-closed-outline' : 'alert-circle-outline'}
        tone="error"
        title={t(`documents.pdfErrors.${lastEvent.reason}`)}
        hint={t('documents.pdfErrorHint')}
        action={{ label: t('documents.openElsewhere'), icon: 'share-outline', onPress: onShare }}
      />
    );
  }

  const { pageNumber = 0, pageCount = 0 } = lastEvent ?? {};

  function handleShowPage(newPageNumber: number): void {
    viewRef.current?.runCommand({ type: 'showPage', pageNumber: newPageNumber });
  }

  function handleZoom(factor: number): void {
    viewRef.current?.runCommand({ type: 'zoom', factor });
  }

  return (
    <>
      <View style={styles.pages}>
        <PdfView ref={viewRef} uri={uri} onEvent={setLastEvent} />
        <View style={styles.overlay}>
          {lastEvent ? (
            <Text tabular variant="label" style={styles.pageNumber}>
              {t('documents.page', { pageNumber, pageCount })}
            </Text>
          ) : (
            <ActivityIndicator
              aria-label={t('common.loading')}
              size="large"
              color={colors.accent}
              style={styles.pages}
            />
          )}
        </View>
      </View>
      <View style={[styles.toolbar, { paddingBottom: insets.bottom + spacing.md }]}>
        <IconButton
          {...BUTTON_PROPS}
          icon="chevron-up"
          label={t('documents.previousPage')}
          disabled={pageNumber <= 1}
          onPress={() => handleShowPage(pageNumber - 1)}
        />
        <IconButton
          {...BUTTON_PROPS}
          icon="chevron-down"
          label={t('documents.nextPage')}
          disabled={pageNumber >= pageCount}
          onPress={() => handleShowPage(pageNumber + 1)}
        />
        <IconButton
          {...BUTTON_PROPS}
          icon="remove"
          label={t('maps.zoomOut')}
          disabled={!lastEvent}
          onPress={() => handleZoom(1 / ZOOM_FACTOR)}
        />
        <IconButton
          {...BUTTON_PROPS}
          icon="add"
          label={t('maps.zoomIn')}
          disabled={!lastEvent}
          onPress={() => handleZoom(ZOOM_FACTOR)}
        />
        <IconButton
          {...BUTTON_PROPS}
          icon="share-outline"
          label={t('documents.openElsewhere')}
          onPress={onShare}
        />
      </View>
    </>
  );
}

const BUTTON_PROPS = { large: true, variant: 'secondary', style: { flex: 1 } } as const;

const useStyles = createStyles(({ colors, shadows }) => ({
  pages: { flex: 1 },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.md,
    pointerEvents: 'none',
  },
  pageNumber: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  toolbar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
