import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import Pill from '@/components/Pill';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { formatCoordinates, getBounds } from '@/domain/geometry';
import { createStyles } from '@/hooks/useTheme';
import type { Coordinates } from '@/types/geometry';

import MapCanvas from './MapCanvas';

type Props = {
  initialPoint: Coordinates | null;
  onConfirm: (point: Coordinates) => void;
  onClose: () => void;
};

export default function MeetingPointPicker({ initialPoint, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [point, setPoint] = useState(initialPoint);
  const [bounds] = useState(() => getBounds(initialPoint ? [initialPoint] : []));

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is its own window, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.modal, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {t('maps.meetingPoint')}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <MapCanvas
          bounds={bounds}
          meetingPoint={point}
          status={
            <Pill
              tone="primary"
              icon="flag-outline"
              label={point ? formatCoordinates(point) : t('maps.picker.hint')}
            />
          }
          onPick={setPoint}
        />
        <Button
          icon="checkmark"
          label={t('maps.picker.confirm')}
          disabled={!point}
          onPress={() => point && onConfirm(point)}
          style={styles.confirm}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  modal: { flex: 1, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  confirm: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
}));
