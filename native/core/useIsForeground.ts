import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** On Android a permission dialog also counts as the background. */
export function useIsForeground(): boolean {
  const [state, setState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setState);
    return () => subscription.remove();
  }, []);
  return state !== 'background';
}
