import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ChatListScreen from '@/app/chat/ChatListScreen';
import CrashScreen from '@/app/CrashScreen';
import DashboardScreen from '@/app/dashboard/DashboardScreen';
import OrderListScreen from '@/app/orders/OrderListScreen';
import ProfileScreen from '@/app/profile/ProfileScreen';
import TimeScreen from '@/app/time/TimeScreen';
import Icon from '@/components/Icon';
import { spacing, typography } from '@/constants/theme';
import { useUnreadCount } from '@/hooks/useConversations';
import { createStyles, useTheme } from '@/hooks/useTheme';
import type { TabRoutes } from '@/types/routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 62;
const MAX_BADGE_COUNT = 99;

function buildTabOptions(
  title: string,
  icon: 'home' | 'clipboard' | 'time' | 'chatbubbles' | 'person',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={26}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export default function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  const unreadOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: t('common.tabs.unread', {
      label: t('common.tabs.chats'),
      count: unreadCount,
    }),
  };

  return (
    <Tab.Navigator
      // A crash in one tab leaves the others usable.
      screenLayout={({ children }) => (
        <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        // Five labels fit only at a fixed size; iOS enlarges one on a long press.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={buildTabOptions(t('common.tabs.dashboard'), 'home')}
      />
      <Tab.Screen
        name="Orders"
        component={OrderListScreen}
        options={buildTabOptions(t('common.tabs.orders'), 'clipboard')}
      />
      <Tab.Screen
        name="Time"
        component={TimeScreen}
        options={buildTabOptions(t('common.tabs.time'), 'time')}
      />
      <Tab.Screen
        name="Chats"
        component={ChatListScreen}
        options={{ ...buildTabOptions(t('common.tabs.chats'), 'chatbubbles'), ...unreadOptions }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={buildTabOptions(t('common.tabs.profile'), 'person')}
      />
    </Tab.Navigator>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { paddingTop: spacing.xs / 2 },
  label: {
    ...typography.captionStrong,
    fontFamily: 'System',
    fontSize: 12,
    marginHorizontal: -spacing.xs,
  },
  badge: { fontWeight: '700', color: colors.onPrimary, backgroundColor: colors.primary },
}));
