import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { authScreens } from '@/app/auth/screens';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';

import { signedInScreens } from './screens';

const Stack = createNativeStackNavigator();

export default function RootNavigator() {
  const { isSignedIn } = useSession();
  const { colors, isDark } = useTheme();
  const navigationTheme: Theme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: { ...colors, card: colors.surface, notification: colors.error },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      {isSignedIn ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
}

function SignedInStack() {
  useLanguage(useCurrentUser().language);
  return renderStack(signedInScreens);
}

function SignedOutStack() {
  useLanguage(useServices().device.languageCode);
  return renderStack(authScreens);
}

function renderStack(screens: typeof signedInScreens | typeof authScreens) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
