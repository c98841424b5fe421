import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Prompts on mount. Null until the user has answered. */
export function useCameraPermission(): boolean | null {
  const { camera, device } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
    // The user may return from granting it in the settings.
    return device.subscribeToForeground(() => {
      if (camera.hasPermission()) setIsGranted(true);
    });
  }, [camera, device]);

  return isGranted;
}
