import { chatScreens } from '@/app/chat/screens';
import { mapScreens } from '@/app/maps/screens';
import { orderScreens } from '@/app/orders/screens';
import { accountScreens } from '@/app/profile/screens';
import { timeScreens } from '@/app/time/screens';

import TabNavigator from './TabNavigator';

export const signedInScreens = {
  Tabs: TabNavigator,
  ...orderScreens,
  ...timeScreens,
  ...mapScreens,
  ...chatScreens,
  ...accountScreens,
};
