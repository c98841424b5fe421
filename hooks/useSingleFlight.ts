import { useRef, useState } from 'react';

/** Wraps `action` so that calls are ignored while the promise of an earlier call is pending. */
export function useSingleFlight(action: () => unknown) {
  // State updates are batched, so only a ref stops two taps within one frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
