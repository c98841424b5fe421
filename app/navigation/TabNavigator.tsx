import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import ChatListScreen from '@/app/chat/ChatListScreen';
import DashboardScreen from '@/app/dashboard/DashboardScreen';
import OrderListScreen from '@/app/orders/OrderListScreen';
import ProfileScreen from '@/app/profile/ProfileScreen';
import TimeScreen from '@/app/time/TimeScreen';
import type { TabRoutes } from '@/types/routes';

const Tab = createBottomTabNavigator<TabRoutes>();

export default function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Orders" component={OrderListScreen} />
      <Tab.Screen name="Time" component={TimeScreen} />
      <Tab.Screen name="Chats" component={ChatListScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
