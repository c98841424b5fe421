import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ConfirmProvider from '@/components/ConfirmProvider';
import ToastHost from '@/components/ToastHost';
import { i18n } from '@/locales';

type Props = { children: ReactNode };

/** Mount inside the services and query providers: sheet content renders at this level. */
export default function UiProviders({ children }: Props) {
  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ConfirmProvider>
              <ActionSheetProvider>
                <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              </ActionSheetProvider>
            </ConfirmProvider>
            <ToastHost />
            <StatusBar style="auto" />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}
