import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';

import Button from '@/components/Button';
import Text from '@/components/Text';
import { radius, spacing } from '@/constants/theme';
import { ConfirmContext, type ConfirmRequest } from '@/hooks/useConfirm';
import { createStyles } from '@/hooks/useTheme';

type Props = { children: ReactNode };

type PendingRequest = ConfirmRequest & { resolve: (isConfirmed: boolean) => void };

export default function ConfirmProvider({ children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [request, setRequest] = useState<PendingRequest | null>(null);

  const confirm = useCallback((newRequest: ConfirmRequest) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setRequest({ ...newRequest, resolve }));
  }, []);

  function handleAnswer(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          onRequestClose={() => handleAnswer(false)}
        >
          <View style={styles.scrim}>
            <View role="alertdialog" aria-label={request.title} style={styles.dialog}>
              {/* The buttons scroll with the text, so that a warning cannot be confirmed unseen. */}
              <ScrollView contentContainerStyle={styles.content}>
                <Text role="heading" variant="heading">
                  {request.title}
                </Text>
                {!!request.message && <Text color="textSecondary">{request.message}</Text>}
                {request.details?.map((detail, index) => (
                  <View key={index} style={styles.detail}>
                    <Text aria-hidden>•</Text>
                    <Text style={styles.detailText}>{detail}</Text>
                  </View>
                ))}
                <Button
                  label={request.confirmLabel}
                  variant={request.destructive ? 'danger' : 'primary'}
                  onPress={() => handleAnswer(true)}
                  style={styles.confirmButton}
                />
                <Button
                  label={request.cancelLabel ?? t('common.cancel')}
                  variant="secondary"
                  onPress={() => handleAnswer(false)}
                />
              </ScrollView>
            </View>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  confirmButton: { marginTop: spacing.md },
  detail: { flexDirection: 'row', gap: spacing.sm },
  detailText: { flex: 1, minWidth: 0 },
}));
