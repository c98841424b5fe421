import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ButtonRow from '@/components/ButtonRow';
import ScreenHeader from '@/components/ScreenHeader';
import SyncBadge from '@/components/SyncBadge';
import { spacing } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { createStyles, useTheme } from '@/hooks/useTheme';

type Props = {
  title: string;
  children: ReactNode;
  /** Fixed below the header, for example in-page tabs. */
  top?: ReactNode;
  /** Buttons of the bottom action bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** False leaves scrolling, padding and the bottom inset to the content, such as a list or map. */
  scroll?: boolean;
  /** Enables pull to refresh; the spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
};

export default function Screen({ title, children, top, footer, scroll = true, onRefresh }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { isSignedIn } = useSession();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const refresh = useSingleFlight(() => onRefresh?.());

  const isTab = tabBarHeight !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} hasBackButton={!isTab} trailing={isSignedIn && <SyncBadge />} />
      {top}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + spacing.xl}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: bottomInset + spacing.lg },
          ]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refresh.isRunning}
                onRefresh={refresh.runAction}
                tintColor={colors.accent}
                colors={[colors.accent]}
              />
            )
          }
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <ButtonRow
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </ButtonRow>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
