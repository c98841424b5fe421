import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootRoutes } from '@/types/routes';
import type { OrderTab } from '@/types/routes/orders';

/** Returns a function that leaves a saved form for the order's detail. */
export function useShowSavedOrder(): (orderId: string, tab: OrderTab) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  // Without a detail screen in the stack, popTo replaces the form with one.
  return (orderId, tab) => navigation.popTo('OrderDetail', { orderId, tab, savedAt: Date.now() });
}
