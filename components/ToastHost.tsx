import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Banner from '@/components/Banner';
import { spacing, touchTarget } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { useVisibleToast } from '@/hooks/useToast';

const DURATION_MS = { success: 3000, info: 5000, error: 6000 };

/** Shows the toast below the header, clear of the action bar and the keyboard. Taps pass through. */
export default function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useVisibleToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, DURATION_MS[toast.tone]);
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  return (
    <View style={[styles.host, { top: insets.top + touchTarget.primary + spacing.sm }]}>
      {toast && (
        <Animated.View entering={FadeInUp.duration(200)} exiting={FadeOut.duration(150)}>
          <Banner
            title={toast.message}
            tone={toast.tone === 'info' ? 'primary' : toast.tone}
            style={styles.toast}
          />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: { boxShadow: shadows.floating },
}));
