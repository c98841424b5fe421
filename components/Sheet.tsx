import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

type Props = {
  visible: boolean;
  title: string;
  /** Requests closing; the sheet stays until `visible` is false, so the caller can confirm first. */
  onClose: () => void;
  /** Rendered in a portal, where `useNavigation` works but the screen's other contexts do not. */
  children: ReactNode;
};

export default function Sheet({ visible, ...props }: Props) {
  return visible ? <PresentedSheet {...props} /> : null;
}

// Unmounting a BottomSheetModal animates it out.
function PresentedSheet({ title, onClose, children }: Omit<Props, 'visible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const navigation = use(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const handleHardwareBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleHardwareBack(),
    );
    return () => subscription.remove();
  }, []);

  // A numeric pressBehavior keeps the sheet at that snap point and leaves closing to the caller.
  const renderBackdrop = (props: BottomSheetBackdropProps) => (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={0}
      onPress={onClose}
    />
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      enablePanDownToClose={false}
      enableOverDrag={false}
      topInset={insets.top + spacing.lg}
      handleComponent={null}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.lg },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
}));
