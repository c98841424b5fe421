import type { Coordinates } from '@/types/geometry';

/** Returns the URL that opens `destination` in the phone's maps app. */
export function getNavigationUrl(destination: Coordinates, platform: string): string {
  const point = `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`;
  return platform === 'ios' ? `maps://?daddr=${point}` : `geo:${point}?q=${point}`;
}

/** Accepts a number as offices write it, such as `+49 (0)171 / 123-456`. */
export function getCallUrl(phone: string): string {
  return `tel:${phone.replace(/^(\s*\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}
