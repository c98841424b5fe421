import * as ExpoClipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as ExpoHaptics from 'expo-haptics';
import * as ExpoLinking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { Clipboard, Device, Haptics, Linking } from '@/types/adapters/core';

export const device: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  languageCode: getLocales()[0].languageCode,
  createUuid: randomUUID,
  hideSplashScreen: SplashScreen.hide,
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};

export const haptics: Haptics = {
  playImpact: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Heavy),
  playSuccess: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

export const linking: Linking = {
  openSettings: ExpoLinking.openSettings,
  async openUrl(url) {
    await ExpoLinking.openURL(url);
  },
};

export const clipboard: Clipboard = {
  async setText(text) {
    await ExpoClipboard.setStringAsync(text);
  },
};
