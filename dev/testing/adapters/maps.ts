import SvgMap from '@/app/maps/svg/SvgMap';
import type { LocationAccess, LocationFix, MapAdapters, PdfViewProps } from '@/types/adapters/maps';

/** Starts with access granted and no fix. */
function createTestLocation() {
  const listeners = new Set<(fix: LocationFix) => void>();
  let lastFix: LocationFix | null = null;

  return {
    requestPermission: jest.fn(async () => {}),
    getAccess: jest.fn(async (): Promise<LocationAccess> => 'granted'),
    async watchPosition(listener: (fix: LocationFix) => void) {
      if (lastFix) listener(lastFix);
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    isWatched: () => listeners.size > 0,
    emitFix(overrides: Partial<LocationFix> = {}) {
      const fix = { lat: 51, lng: 9, accuracyM: 8, timestamp: Date.now(), ...overrides };
      lastFix = fix;
      listeners.forEach((listener) => listener(fix));
    },
  };
}

export function createMapTestAdapters() {
  return {
    location: createTestLocation(),
    MapView: SvgMap,
    overviewTilesUri: 'asset:///bundled/tiles',
    PdfView: jest.fn((_props: PdfViewProps) => null),
    sharing: { shareFile: jest.fn(async () => {}) },
  } satisfies MapAdapters;
}
