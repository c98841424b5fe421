import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

import { createSocketTransport } from '@/services/realtime/socketTransport';
import type { Adapters } from '@/types/adapters';

import { clipboard, device, haptics, linking } from './core/device';
import { fileStore } from './core/fileStore';
import { createNetwork } from './core/network';
import { secureStore } from './core/secureStore';
import { getServerUrl } from './core/serverUrl';
import { mapAdapters } from './maps';
import { photoAdapters } from './photos';
import { timeAdapters } from './time';

export function createNativeAdapters(): Adapters {
  const serverUrl = getServerUrl();
  return {
    secureStore,
    storage: AsyncStorage,
    files: fileStore,
    network: createNetwork(serverUrl),
    device,
    haptics,
    linking,
    clipboard,
    // Only the XHR adapter can upload a file that is given by its URI.
    http: axios.create({ baseURL: serverUrl, adapter: 'xhr' }),
    realtimeTransport: createSocketTransport(serverUrl),
    ...timeAdapters,
    ...photoAdapters,
    ...mapAdapters,
  };
}
