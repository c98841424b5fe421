import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns the URI of a file in the file store; null until it is resolved, and if that fails. */
export function useFileUri(path: string | null): string | null {
  const { files } = useServices();
  const [resolved, setResolved] = useState<{ path: string; uri: string } | null>(null);

  useEffect(() => {
    if (!path) return;
    files.getUri(path).then(
      (uri) => setResolved({ path, uri }),
      () => setResolved(null),
    );
  }, [files, path]);

  return resolved?.path === path ? resolved.uri : null;
}
