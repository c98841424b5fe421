import type { LocationProvider } from '@/types/adapters/maps';

async function isDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state !== 'granted';
}

const POLL_INTERVAL_MS = 3000;

export const location: LocationProvider = {
  async requestPermission() {
    if (!(await isDenied())) return;
    await new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve));
  },

  getAccess: async () => ((await isDenied()) ? 'denied' : 'granted'),

  // A browser reports a position only when it changes; a phone keeps reporting.
  async watchPosition(listener) {
    const reportPosition = () =>
      navigator.geolocation.getCurrentPosition(({ coords }) =>
        listener({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          timestamp: Date.now(),
        }),
      );
    reportPosition();
    const interval = setInterval(reportPosition, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  },
};
