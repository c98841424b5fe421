import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { delMany, get, keys, set } from 'idb-keyval';

import { version } from '@/package.json';
import { createSocketTransport } from '@/services/realtime/socketTransport';
import type { CoreAdapters, Device, Network } from '@/types/adapters/core';

import { createBlobFileStore } from './blobFileStore';

function listenToWindow(eventNames: string[], listener: () => void): () => void {
  const controller = new AbortController();
  eventNames.forEach((name) => window.addEventListener(name, listener, controller));
  return () => controller.abort();
}

const network: Network = {
  subscribe(listener) {
    const reportState = () => listener({ hasNetwork: navigator.onLine, isUnmetered: false });
    reportState();
    return listenToWindow(['online', 'offline'], reportState);
  },
};

const device: Device = {
  appVersion: version,
  languageCode: new Intl.Locale(navigator.language).language,
  createUuid: () => crypto.randomUUID(),
  subscribeToForeground: (listener) => listenToWindow(['focus'], listener),
  hideSplashScreen: () => undefined,
};

/** The browser's counterparts of the phone's modules, with the real HTTP client and socket. */
export function createCoreStandIns(serverUrl: string): CoreAdapters {
  return {
    secureStore: AsyncStorage,
    storage: AsyncStorage,
    files: createBlobFileStore({ get, set, remove: delMany, getPaths: keys }),
    network,
    device,
    haptics: { playImpact: () => undefined, playSuccess: () => undefined },
    linking: {
      openUrl: async (url) => void window.open(url),
      openSettings: async () => window.alert('A phone would open the settings of the app now.'),
    },
    clipboard: { setText: (text) => navigator.clipboard.writeText(text) },
    http: axios.create({ baseURL: serverUrl }),
    realtimeTransport: createSocketTransport(serverUrl),
  };
}
