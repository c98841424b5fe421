import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/types/adapters/maps';

export const sharing: Sharing = {
  // Documents are stored under their id, and the receiving app shows the file's name.
  async shareFile(uri, { name, mimeType }) {
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const namedCopy = new File(directory, name);
    await new File(uri).copy(namedCopy);
    await shareAsync(namedCopy.uri, { mimeType, dialogTitle: name });
  },
};
