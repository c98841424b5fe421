import { useEffect, useEffectEvent, useState } from 'react';

import { MAX_FIX_AGE_MS } from '@/constants/maps';
import { isFixFresh } from '@/domain/location';
import type { LocationAccess, LocationFix } from '@/types/adapters/maps';

import { useServices } from './useServices';

export type LocationStatus = 'idle' | 'searching' | 'found' | 'denied' | 'unavailable';

export interface LocationState {
  status: LocationStatus;
  /** Never older than two minutes. */
  fix: LocationFix | null;
}

interface Options {
  /** The permission prompt appears, and the receiver runs, only while this is true. */
  enabled?: boolean;
  onFix?(fix: LocationFix): void;
}

/** Prompts once, and checks again on each return to the app, which may be from its settings. */
function useLocationAccess(enabled: boolean): LocationAccess | null {
  const { location, device } = useServices();
  const [access, setAccess] = useState<LocationAccess | null>(null);

  useEffect(() => {
    if (!enabled) return;
    const checkAccess = () => location.getAccess().then(setAccess, () => setAccess('unavailable'));
    void location.requestPermission().then(checkAccess, checkAccess);
    return device.subscribeToForeground(checkAccess);
  }, [enabled, location, device]);

  return enabled ? access : null;
}

export function useLocation({ enabled = true, onFix }: Options = {}): LocationState {
  const { location, device } = useServices();
  const access = useLocationAccess(enabled);
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const handleFix = useEffectEvent((newFix: LocationFix) => {
    if (!isFixFresh(newFix, Date.now())) return;
    setFix(newFix);
    onFix?.(newFix);
  });

  useEffect(() => {
    if (access !== 'granted') return;
    let isActive = true;
    const watching = location.watchPosition((newFix) => isActive && handleFix(newFix));
    watching.then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
    return () => {
      isActive = false;
      watching.then((stopWatching) => stopWatching()).catch(() => undefined);
    };
  }, [access, location]);

  useEffect(() => {
    if (!fix) return;
    const timeout = setTimeout(() => setFix(null), fix.timestamp + MAX_FIX_AGE_MS - Date.now());
    // Timers stand still while the phone sleeps.
    const unsubscribe = device.subscribeToForeground(() => {
      if (!isFixFresh(fix, Date.now())) setFix(null);
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [fix, device]);

  if (!enabled) return { status: 'idle', fix: null };
  if (access === 'denied' || access === 'unavailable') return { status: access, fix: null };
  if (fix) return { status: 'found', fix };
  return { status: hasFailed ? 'unavailable' : 'searching', fix: null };
}
