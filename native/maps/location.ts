import * as Location from 'expo-location';

import type { LocationFix, LocationProvider } from '@/types/adapters/maps';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Without these, a phone that does not move reports nothing and its fix becomes too old.
  distanceInterval: 0,
  timeInterval: 3000,
  // The dialog asks for network location, which is of no use without signal.
  mayShowUserSettingsDialog: false,
};

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  // Only expo-location's web build leaves accuracy null.
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? 0,
    timestamp,
  };
}

export const location: LocationProvider = {
  async requestPermission() {
    // On Android even a request that shows no dialog pauses the activity.
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted) await Location.requestForegroundPermissionsAsync();
  },

  async getAccess() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted) return 'denied';
    return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'unavailable';
  },

  async watchPosition(listener) {
    const lastKnown = await Location.getLastKnownPositionAsync();
    if (lastKnown) listener(toFix(lastKnown));
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (position) =>
      listener(toFix(position)),
    );
    return () => subscription.remove();
  },
};
