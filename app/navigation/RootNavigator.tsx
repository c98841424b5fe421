import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { authScreens } from '@/app/auth/screens';
import { chatScreens } from '@/app/chat/screens';
import { mapScreens } from '@/app/maps/screens';
import { orderScreens } from '@/app/orders/screens';
import { accountScreens } from '@/app/profile/screens';
import { timeScreens } from '@/app/time/screens';
import { useSession } from '@/hooks/useSession';

import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const signedInScreens = {
  Tabs: TabNavigator,
  ...orderScreens,
  ...timeScreens,
  ...mapScreens,
  ...chatScreens,
  ...accountScreens,
};

export default function RootNavigator() {
  const { isSignedIn } = useSession();
  const screens = isSignedIn ? signedInScreens : authScreens;

  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
