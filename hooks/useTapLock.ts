import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TAP_COOLDOWN_MS } from '@/constants/time';

/**
 * For actions after which another button takes the position of the tapped one, where the second
 * half of a double tap would land. A view with `lockStyle` swallows taps from the start of an
 * action until shortly after its end, and `runLocked` ignores calls for as long.
 */
export function useTapLock() {
  const isLockedRef = useRef(false);
  const [phase, setPhase] = useState<'unlocked' | 'running' | 'cooldown'>('unlocked');

  useEffect(() => {
    if (phase !== 'cooldown') return;
    const timeout = setTimeout(() => {
      isLockedRef.current = false;
      setPhase('unlocked');
    }, TAP_COOLDOWN_MS);
    return () => clearTimeout(timeout);
  }, [phase]);

  async function runLocked(action: () => Promise<void>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setPhase('running');
    await action().finally(() => setPhase('cooldown'));
  }

  return { runLocked, lockStyle: phase !== 'unlocked' && styles.locked };
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'box-only' } });
